import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useI18n } from '../i18n'
import { SCREEN_PADDING, useThemedStyles } from '../theme'

/**
 * A row of a Section: icon, label, description and `children` at the end. With `onPress` it is a
 * button, and the remaining props go to the touchable.
 */
export function ListRow({
  icon,
  label,
  description,
  hasChevron,
  isDestructive,
  onPress,
  children,
  ...touchableProps
}) {
  const { isRightToLeft } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)

  const content = (
    <View style={styles.row}>
      {icon && (
        <Icon source={icon} size={24} color={isDestructive ? colors.error : colors.primary} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyLarge" style={[styles.label, isDestructive && styles.destructive]}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="bodyMedium" style={styles.description}>
            {description}
          </Text>
        )}
      </View>
      {children}
      {hasChevron && (
        <Icon
          source={isRightToLeft ? 'chevron-left' : 'chevron-right'}
          size={24}
          color={colors.onSurfaceVariant}
        />
      )}
    </View>
  )

  if (!onPress) return content
  return (
    <TouchableRipple
      role="button"
      aria-label={[label, description].filter(Boolean).join(', ')}
      onPress={onPress}
      {...touchableProps}
    >
      {content}
    </TouchableRipple>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      minHeight: 56,
      paddingHorizontal: SCREEN_PADDING,
    },
    texts: { flex: 1, alignItems: 'flex-start', paddingVertical: 10 },
    label: { maxWidth: '100%' },
    description: { maxWidth: '100%', color: colors.onSurfaceVariant },
    destructive: { color: colors.error },
  })
