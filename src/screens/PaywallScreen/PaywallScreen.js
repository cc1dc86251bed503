import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import {
  AppBarAction,
  Button,
  InlineNotice,
  LoadingState,
  showToast,
  useLayoutSize,
  WatchIllustration,
} from '../../components'
import { useI18n } from '../../i18n'
import { selectIsSubscribed } from '../../redux'
import { SCREEN_PADDING, useThemedStyles } from '../../theme'
import { PurchaseForm } from './PurchaseForm'
import { useBillingRequests } from './useBillingRequests'

const BENEFIT_ICONS = {
  events: 'soccer',
  reports: 'file-document-outline',
  workout: 'heart-pulse',
  history: 'history',
}
// The illustration and the title shrink on a short screen, to keep the purchase button in view.
const SHORT_SCREEN_HEIGHT = 760
const ERROR_NOTICES = ['offline', 'refused']

/** Once the user is subscribed, goes back to the feature that was locked. */
export function PaywallScreen({ navigation }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  const insets = useSafeAreaInsets()
  const [{ height }, onLayout] = useLayoutSize()
  const isFocused = useIsFocused()
  const isSubscribed = useSelector(selectIsSubscribed)
  const { plans, request, notice, reloadPlans, purchase, restore } = useBillingRequests()

  useEffect(() => {
    if (!isSubscribed || !isFocused) return
    showToast(t('paywall.unlocked'))
    navigation.goBack()
  }, [isSubscribed, isFocused, navigation, t])

  const isShortScreen = height > 0 && height < SHORT_SCREEN_HEIGHT
  const noticeElement = notice && (
    <InlineNotice
      tone={ERROR_NOTICES.includes(notice) ? 'error' : 'info'}
      message={t(`paywall.notices.${notice}`)}
    />
  )

  return (
    <View testID="paywall" onLayout={onLayout} style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <WatchIllustration size={isShortScreen ? 104 : 216} />
          <Text
            role="heading"
            variant={isShortScreen ? 'headlineLarge' : 'displaySmall'}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {t('paywall.title')}
          </Text>
          <View style={styles.closeAction}>
            <AppBarAction
              icon="close"
              label={t('common.actions.close')}
              onPress={() => navigation.goBack()}
            />
          </View>
        </View>

        <View style={[styles.body, { paddingBottom: insets.bottom + 8 }]}>
          <View style={styles.benefits}>
            {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
              <View key={benefit} style={styles.benefit}>
                <Icon source={icon} size={22} color={colors.primary} />
                <Text variant="bodyLarge" style={styles.benefitText}>
                  {t(`paywall.benefits.${benefit}`)}
                </Text>
              </View>
            ))}
          </View>

          {plans ? (
            <PurchaseForm plans={plans} request={request} onPurchase={purchase}>
              {noticeElement}
            </PurchaseForm>
          ) : (
            <>
              {noticeElement}
              {request ? (
                <LoadingState />
              ) : (
                <Button label={t('common.actions.retry')} onPress={reloadPlans} />
              )}
            </>
          )}

          <View style={styles.links}>
            <Button
              mode="text"
              label={t('paywall.restore')}
              isLoading={request === 'restore'}
              disabled={request === 'plans' || request === 'purchase'}
              onPress={restore}
            />
            {['terms', 'privacy'].map((page) => (
              <Button
                key={page}
                mode="text"
                label={t(`paywall.links.${page}`)}
                onPress={() => navigation.navigate('Legal', { page })}
              />
            ))}
          </View>
        </View>
      </ScrollView>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.hero },
    content: { flexGrow: 1 },
    hero: { alignItems: 'center', gap: 8, padding: SCREEN_PADDING, paddingTop: 12 },
    closeAction: { position: 'absolute', top: 4, start: 4 },
    title: { color: colors.onHero, textAlign: 'center' },
    body: { flexGrow: 1, gap: 10, padding: SCREEN_PADDING, backgroundColor: colors.background },
    benefits: { gap: 10, paddingBottom: 6 },
    benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    benefitText: { flexShrink: 1 },
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -8 },
  })
