import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { COLORS, Label, SideChoice, Touchable, useBackAction, useRouter } from '../../components'
import { selectMatch, setTossOutcome, tossCoin } from '../../redux'
import { Coin, SPIN_DURATION_MS, SpinningCoin } from './Coin'

/** Reveals the toss that was just recorded, then asks who won it and who kicks off. */
export function CoinTossScreen() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const { coinToss, tossWinner } = useSelector(selectMatch)
  const [isSpinning, setIsSpinning] = useState(true)
  useBackAction(router.close)

  useEffect(() => {
    if (!isSpinning) return undefined
    const timeoutId = setTimeout(() => setIsSpinning(false), SPIN_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [isSpinning])

  function tossAgain() {
    dispatch(tossCoin())
    setIsSpinning(true)
  }

  function chooseSide(side) {
    dispatch(setTossOutcome(tossWinner ? { kickoffSide: side } : { tossWinner: side }))
    if (tossWinner) router.close()
  }

  if (isSpinning) {
    return (
      <View testID="watch-spinning-coin" style={styles.stage}>
        <SpinningCoin />
      </View>
    )
  }

  const result = t(`toss.results.${coinToss}`)
  return (
    <SideChoice
      testID="watch-toss-screen"
      question={tossWinner ? t('toss.whoKicksOff') : t('toss.whoWon')}
      onChoose={chooseSide}
      onCancel={router.close}
    >
      <Touchable
        testID="watch-toss-again"
        label={t('toss.again', { result })}
        style={styles.result}
        onPress={tossAgain}
      >
        <Coin size={30} face={coinToss} />
        <Label
          testID="watch-toss-result"
          aria-live="polite"
          isFigure
          size={28}
          color={COLORS.yellowCard}
        >
          {result}
        </Label>
      </Touchable>
    </SideChoice>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  result: { height: 48, flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: -2 },
})
