import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useI18n } from '../../i18n'
import { CARD_RADIUS, useThemedStyles } from '../../theme'

/** `offer` is an entry of billing.getPlans(). */
export function PlanOption({ offer, isSelected, onSelect }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  const name = t(`paywall.plans.${offer.plan}`)
  const price = t(`paywall.prices.${offer.plan}`, { price: offer.price })
  const trial = offer.trialDays > 0 ? t('paywall.trial', { count: offer.trialDays }) : null

  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-label={[name, price, trial].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      testID={`plan-${offer.plan}`}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onSelect}
    >
      <View style={styles.row}>
        <Icon
          source={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={colors.primary}
        />
        <View style={styles.texts}>
          <View>
            <Text variant="titleSmall">{name}</Text>
            {trial && (
              <Text variant="bodyMedium" style={styles.trial}>
                {trial}
              </Text>
            )}
          </View>
          <Text variant="headlineMedium">{price}</Text>
        </View>
      </View>
    </TouchableRipple>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    option: {
      borderWidth: 2,
      borderColor: colors.outlineVariant,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.surface,
    },
    selectedOption: { borderColor: colors.primary },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: 60,
      paddingHorizontal: 12,
      paddingVertical: 8,
    },
    texts: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 8,
    },
    trial: { color: colors.onSurfaceVariant },
  })
