import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectIsSubscribed } from '../redux'

/**
 * requireSubscription(route) opens `route` ({ name, params }), through the paywall for a free user.
 * Without `route`, a purchase returns to the current screen.
 */
export function useSubscriptionGate() {
  const navigation = useNavigation()
  const isSubscribed = useSelector(selectIsSubscribed)

  function requireSubscription(route) {
    if (!isSubscribed) navigation.navigate('Paywall', { nextRoute: route })
    else if (route) navigation.navigate(route.name, route.params)
  }

  return { isSubscribed, requireSubscription }
}
