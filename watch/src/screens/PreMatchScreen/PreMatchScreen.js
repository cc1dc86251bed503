import { useDispatch, useSelector } from 'react-redux'

import { markHintSeen, selectCanRecordEvents, selectIsHintSeen } from '../../redux'
import { CrownGuideScreen } from '../CrownGuideScreen'
import { MatchSetup } from './MatchSetup'
import { PermissionScreen } from './PermissionScreen'

const CROWN_HINT_ID = 'crown'

/** The one-time introductions come before the set-up, so that neither can cover a running clock. */
export function PreMatchScreen({ permissionRequest }) {
  const dispatch = useDispatch()
  const hasCrownGestures = useSelector(selectCanRecordEvents)
  const isCrownHintSeen = useSelector((state) => selectIsHintSeen(state, CROWN_HINT_ID))

  if (permissionRequest.isPending) {
    return (
      <PermissionScreen onContinue={permissionRequest.request} onSkip={permissionRequest.skip} />
    )
  }
  if (hasCrownGestures && !isCrownHintSeen) {
    return <CrownGuideScreen onDone={() => dispatch(markHintSeen(CROWN_HINT_ID))} />
  }
  return <MatchSetup />
}
