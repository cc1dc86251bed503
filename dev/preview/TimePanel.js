import { PanelButton, PanelChoice, PanelGroup, PanelRow } from './PanelControls'

const MINUTE_MS = 60_000
const SPEED_OPTIONS = [
  [1, '1×'],
  [10, '10×'],
  [60, '60×'],
]
const SKIP_OPTIONS = [
  [1, '1 min'],
  [10, '10 min'],
  [44, '44 min'],
  [25 * 60, '25 h'],
]

export function TimePanel({ controller }) {
  const { clock } = controller.getState().environment

  function setSpeed(speed) {
    clock.setSpeed(speed)
    controller.update()
  }

  return (
    <PanelGroup title="Time">
      <PanelChoice
        label="Speed"
        options={SPEED_OPTIONS}
        value={clock.getSpeed()}
        onChange={setSpeed}
      />
      <PanelRow label="Skip ahead">
        {SKIP_OPTIONS.map(([minutes, label]) => (
          <PanelButton key={label} label={label} onPress={() => clock.skip(minutes * MINUTE_MS)} />
        ))}
      </PanelRow>
    </PanelGroup>
  )
}
