import { useWatch } from 'react-hook-form'

import { getTeamName } from '../../components'
import { useI18n } from '../../i18n'

/** Returns the displayed name and the kit of one team of the unsaved preset. */
export function useDraftTeam(side) {
  const { t } = useI18n()
  const [typedName, kitColors] = useWatch({ name: [`${side}Name`, `${side}Colors`] })
  return { name: getTeamName({ [`${side}Name`]: typedName.trim() }, side, t), kitColors }
}
