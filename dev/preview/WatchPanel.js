import { PanelButton, PanelGroup, PanelRow, PanelText } from './PanelControls'

const DETENTS_PER_TURN = 3
const VISIBLE_VIBRATION_COUNT = 8

function describeVibration({ kind, pattern, wallMs }) {
  const pulses = pattern
    .filter((_, index) => index % 2 === 0)
    .map((onMs) => (onMs >= 300 ? '—' : '•'))
  return `${new Date(wallMs).toTimeString().slice(0, 8)}   ${kind}   ${pulses.join(' ')}`
}

/** The watch's physical controls and the log of its vibrations. */
export function WatchPanel({ watch }) {
  const vibrations = watch.alerts.vibrations.slice(-VISIBLE_VIBRATION_COUNT).reverse()
  return (
    <>
      <PanelGroup title="Crown and gestures">
        <PanelRow label="Crown">
          <PanelButton label="Turn up" onPress={() => watch.crown.rotate(DETENTS_PER_TURN)} />
          <PanelButton label="Turn back" onPress={() => watch.crown.rotate(-DETENTS_PER_TURN)} />
        </PanelRow>
        <PanelRow label="Touch">
          <PanelButton label="Swipe back" onPress={watch.backGesture.goBack} />
        </PanelRow>
        <PanelText>
          For a goal, turn up and then back within a second. The mouse wheel over the watch also
          turns the crown: scrolling down turns it up.
        </PanelText>
      </PanelGroup>
      <PanelGroup title="Vibrations">
        {vibrations.length === 0 && <PanelText>None yet</PanelText>}
        {vibrations.map((vibration, index) => (
          <PanelText key={index}>{describeVibration(vibration)}</PanelText>
        ))}
      </PanelGroup>
    </>
  )
}
