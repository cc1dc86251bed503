import { useHoldPress } from './useHoldPress'

/** Renders a control (`as`) that acts only on a long press; see useHoldPress. */
export function HoldControl({ as: Control, hint, onHold, onTap, ...controlProps }) {
  const { holdProps } = useHoldPress({ hint, onHold, onTap })
  return <Control {...controlProps} {...holdProps} />
}
