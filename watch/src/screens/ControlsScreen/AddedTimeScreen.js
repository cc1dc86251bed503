import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { formatClock, getClocks } from '../../../../src/match'
import { COLORS, useNowMs, useRouter, ValueEditor } from '../../components'
import { adjustAddedTime, selectMatch } from '../../redux'

/** Each step applies at once, so lowering the wrist loses nothing. */
export function AddedTimeScreen() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const { addedMin, stoppageSec } = getClocks(useSelector(selectMatch), useNowMs())

  return (
    <ValueEditor
      testID="watch-added-time-screen"
      title={t('addedTime.title')}
      value={`+${addedMin}′`}
      color={COLORS.addedTime}
      detail={t('addedTime.stoppages', { clock: formatClock(stoppageSec) })}
      decrease={{
        label: t('addedTime.decrease'),
        isDisabled: addedMin === 0,
        onPress: () => dispatch(adjustAddedTime(-1)),
      }}
      increase={{ label: t('addedTime.increase'), onPress: () => dispatch(adjustAddedTime(1)) }}
      confirm={{ label: t('addedTime.done'), onPress: router.closeAll }}
      onBack={router.close}
    />
  )
}
