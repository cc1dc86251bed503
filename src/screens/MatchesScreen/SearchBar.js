import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { BackHandler, Platform, StyleSheet, TextInput } from 'react-native'
import { useTheme } from 'react-native-paper'

import { AppBar, AppBarAction } from '../../components'
import { useI18n } from '../../i18n'
import { FONT_FAMILIES, MIN_TOUCH_SIZE, useThemedStyles } from '../../theme'

function useAndroidBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack()
        return true
      })
      return () => subscription.remove()
    }, [onBack]),
  )
}

/** The app bar while searching. */
export function SearchBar({ query, onChange, onClose }) {
  const { t, isRightToLeft } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  useAndroidBack(onClose)

  const input = (
    <TextInput
      autoFocus
      autoCorrect={false}
      role="searchbox"
      aria-label={t('matches.search.label')}
      placeholder={t('matches.search.placeholder')}
      placeholderTextColor={colors.onAppBarVariant}
      cursorColor={colors.appBarAccent}
      returnKeyType="search"
      maxFontSizeMultiplier={1.5}
      value={query}
      style={[styles.input, isRightToLeft && styles.rightToLeftInput]}
      onChangeText={onChange}
    />
  )
  const clearAction = query !== '' && (
    <AppBarAction icon="close" label={t('matches.search.clear')} onPress={() => onChange('')} />
  )
  return <AppBar title={input} onBack={onClose} actions={clearAction} />
}

const createStyles = (colors) =>
  StyleSheet.create({
    input: {
      minHeight: MIN_TOUCH_SIZE,
      fontFamily: FONT_FAMILIES.medium,
      fontSize: 18,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.onAppBar,
    },
    // Unlike Text, TextInput does not mirror its alignment.
    rightToLeftInput: { textAlign: 'right' },
  })
