import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectIsSubscribed } from '../redux'

/** requireSubscription() opens the paywall for a free user. A purchase returns to this screen. */
export function useSubscriptionGate() {
  const navigation = useNavigation()
  const isSubscribed = useSelector(selectIsSubscribed)

  function requireSubscription() {
    if (!isSubscribed) navigation.navigate('Paywall')
  }

  return { isSubscribed, requireSubscription }
}
