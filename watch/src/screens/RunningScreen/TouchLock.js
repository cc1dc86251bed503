import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { BottomButton, COLORS, HoldControl } from '../../components'
import { setTouchLock, vibrate } from '../../redux'
import { CornerButton } from './ClockControls'

const UNLOCK_OFFER_MS = 4000

/** Unlocking takes a long press and then a tap elsewhere, which rain and sleeves do not produce. */
export function TouchLock() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const [isUnlockOffered, setIsUnlockOffered] = useState(false)

  useEffect(() => {
    if (!isUnlockOffered) return undefined
    const timeoutId = setTimeout(() => setIsUnlockOffered(false), UNLOCK_OFFER_MS)
    return () => clearTimeout(timeoutId)
  }, [isUnlockOffered])

  function offerUnlock() {
    dispatch(vibrate('confirmation'))
    setIsUnlockOffered(true)
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <HoldControl
        as={CornerButton}
        testID="watch-touch-lock"
        icon="lock"
        color={COLORS.paused}
        isFilled
        label={t('lock.locked')}
        hint={t('lock.holdToUnlock')}
        onHold={offerUnlock}
      />
      {isUnlockOffered && (
        <BottomButton
          testID="watch-unlock"
          tone="bright"
          label={t('lock.unlock')}
          onPress={() => dispatch(setTouchLock(false))}
        />
      )}
    </View>
  )
}
