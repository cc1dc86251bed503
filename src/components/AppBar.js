import { PixelRatio, StyleSheet, View } from 'react-native'
import { IconButton, Text, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useI18n } from '../i18n'
import { MIN_TOUCH_SIZE, SCREEN_PADDING, useThemedStyles } from '../theme'

/** An icon button for AppBar's `actions`. */
export function AppBarAction({ icon, label, ...buttonProps }) {
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  return (
    <IconButton
      icon={icon}
      iconColor={colors.onAppBar}
      accessibilityLabel={label}
      style={styles.action}
      {...buttonProps}
    />
  )
}

/**
 * The coloured bar of every screen. `title` is a string or an element, `onBack` adds the back
 * arrow, and `children` continue the coloured area under the title row.
 */
export function AppBar({ title, onBack, actions, children }) {
  const { t, isRightToLeft } = useI18n()
  const styles = useThemedStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {onBack && (
          <AppBarAction
            icon={isRightToLeft ? 'arrow-right' : 'arrow-left'}
            label={t('common.actions.back')}
            onPress={() => onBack()}
          />
        )}
        <View style={[styles.titleArea, !onBack && styles.titleAreaAtEdge]}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant="titleLarge"
              numberOfLines={PixelRatio.getFontScale() > 1 ? 2 : 1}
              maxFontSizeMultiplier={1.25}
              style={styles.title}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.appBar },
    row: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
    action: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0 },
    titleArea: { flex: 1, paddingHorizontal: 4 },
    titleAreaAtEdge: { paddingStart: SCREEN_PADDING - 4 },
    title: { paddingVertical: 4, color: colors.onAppBar },
  })
