import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { Button } from '../../components'
import { useI18n } from '../../i18n'
import { useThemedStyles } from '../../theme'
import { PlanOption } from './PlanOption'

const PLAN_ORDER = ['yearly', 'monthly']

/** The plans, the purchase button and the renewal terms. `children` go above the button. */
export function PurchaseForm({ plans, request, onPurchase, children }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  const offers = PLAN_ORDER.flatMap((plan) => plans.filter((offer) => offer.plan === plan))
  const [selectedOffer, setSelectedOffer] = useState(offers[0])
  const hasTrial = selectedOffer.trialDays > 0
  const price = t(`paywall.prices.${selectedOffer.plan}`, { price: selectedOffer.price })

  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.choosePlan')} style={styles.offers}>
        {offers.map((offer) => (
          <PlanOption
            key={offer.plan}
            offer={offer}
            isSelected={offer === selectedOffer}
            onSelect={() => setSelectedOffer(offer)}
          />
        ))}
      </View>
      {children}
      <Button
        label={hasTrial ? t('paywall.startTrial') : t('paywall.subscribe')}
        isLoading={request === 'purchase'}
        disabled={request === 'restore'}
        testID="paywall-purchase"
        onPress={() => onPurchase(selectedOffer.plan)}
      />
      <Text variant="bodySmall" style={styles.terms}>
        {hasTrial ? t('paywall.renewalAfterTrial', { price }) : t('paywall.renewal', { price })}
        {'\n'}
        {t('paywall.freeTimer')}
      </Text>
    </>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    offers: { gap: 8 },
    terms: { textAlign: 'center', color: colors.onSurfaceVariant },
  })
