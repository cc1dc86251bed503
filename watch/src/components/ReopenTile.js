import { useDispatch } from 'react-redux'

import { useI18n } from '../../../src/i18n'
import { reopenPeriod } from '../redux'
import { HoldControl } from './HoldControl'
import { Tile } from './Tile'

export function ReopenTile() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  return (
    <HoldControl
      as={Tile}
      testID="watch-reopen-period"
      icon="history"
      label={t('controls.reopen')}
      hint={t('controls.holdToReopen')}
      onHold={() => dispatch(reopenPeriod())}
    />
  )
}
