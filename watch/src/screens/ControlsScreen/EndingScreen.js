import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { BottomHoldButton, COLORS, Label, ListHeader, useRouter } from '../../components'
import { abandonMatch, discardMatch, finishMatch } from '../../redux'

const ENDINGS = {
  abandon: { createThunk: abandonMatch, tone: 'redCard' },
  discard: { createThunk: discardMatch, tone: 'redCard' },
  draw: { createThunk: finishMatch, tone: 'primary' },
}

/** Says what an irreversible `ending` does, and performs it on a long press. */
export function EndingScreen({ ending }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const { createThunk, tone } = ENDINGS[ending]

  return (
    <View testID="watch-ending-screen" style={styles.screen}>
      <ListHeader title={t(`ending.${ending}.title`)} onBack={router.close} />
      <View style={styles.message}>
        <Label color={COLORS.secondaryText} lineCount={5}>
          {t(`ending.${ending}.message`)}
        </Label>
      </View>
      <BottomHoldButton
        testID={`watch-confirm-${ending}`}
        tone={tone}
        label={t(`ending.${ending}.hold`)}
        onHold={() => dispatch(createThunk())}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingTop: 4, paddingBottom: 56 },
  message: { flex: 1, justifyContent: 'center', paddingHorizontal: 16 },
})
