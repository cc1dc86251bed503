import { PanelButton, PanelChoice, PanelGroup, PanelRow } from './PanelControls'

const ON_OFF_OPTIONS = [
  [true, 'On'],
  [false, 'Off'],
]
const SUBSCRIPTION_OPTIONS = [
  ['free', 'Free'],
  ['trial', 'Trial'],
  ['subscribed', 'Subscribed'],
  ['expired', 'Expired'],
]
const STORE_OPTIONS = [
  ['normal', 'Normal'],
  ['slow', 'Slow'],
  ['refused', 'Refused'],
  ['offline', 'Offline'],
  ['pending', 'Pending'],
  ['cancelled', 'Cancelled'],
]
const PERMISSION_OPTIONS = [
  ['granted', 'Granted'],
  ['denied', 'Denied'],
  ['undetermined', 'Not asked'],
]
const SCREEN_OPTIONS = [
  ['192 round', '192'],
  ['227 round', '227'],
  ['240 round', '240'],
  ['200 square', 'Square'],
]

export function ControlPanel({ controller }) {
  const { environment, watchSize, isWatchRound } = controller.getState()
  const { clock, connection, phone, watch } = environment
  const permissions = watch.workoutRecorder.readPermissions()

  /** Returns a handler that changes a fake and then renders the panel again. */
  const createHandler = (changeFake) => (value) => {
    changeFake(value)
    controller.update()
  }

  function setWatchScreen(option) {
    const [size, shape] = option.split(' ')
    controller.setWatchScreen(Number(size), shape === 'round')
  }

  /** Restarts the watch app, as Wear OS does when the user revokes a permission. */
  function setPermissions(changes) {
    watch.workoutRecorder.setPermissions(changes)
    controller.restartWatch()
  }

  async function rebootWatch() {
    watch.alerts.stopSession()
    clock.reboot()
    await controller.restartWatch()
  }

  return (
    <>
      <PanelGroup title="Data">
        <PanelRow label="Load">
          <PanelButton label="Sample season" onPress={controller.loadSampleSeason} />
        </PanelRow>
        <PanelRow label="Start again as">
          <PanelButton label="New free user" onPress={controller.resetToFreeUser} />
          <PanelButton label="Trial subscriber" onPress={controller.reset} />
        </PanelRow>
        <PanelRow label="Restart">
          <PanelButton label="Phone app" onPress={controller.restartPhone} />
          <PanelButton label="Watch app" onPress={controller.restartWatch} />
          <PanelButton label="Reboot watch" onPress={rebootWatch} />
        </PanelRow>
      </PanelGroup>

      <PanelGroup title="Watch">
        <PanelChoice
          label="Bluetooth"
          options={ON_OFF_OPTIONS}
          value={connection.isConnected()}
          onChange={controller.setConnected}
        />
        <PanelChoice
          label="Ambient mode"
          options={ON_OFF_OPTIONS}
          value={watch.ambient.isAmbient()}
          onChange={createHandler(watch.ambient.setAmbient)}
        />
        <PanelChoice
          label="Screen"
          options={SCREEN_OPTIONS}
          value={`${watchSize} ${isWatchRound ? 'round' : 'square'}`}
          onChange={setWatchScreen}
        />
        <PanelChoice
          label="Heart rate"
          options={PERMISSION_OPTIONS}
          value={permissions.heartRate}
          onChange={(heartRate) => setPermissions({ heartRate })}
        />
        <PanelChoice
          label="Location"
          options={PERMISSION_OPTIONS}
          value={permissions.location}
          onChange={(location) => setPermissions({ location })}
        />
      </PanelGroup>

      <PanelGroup title="Billing">
        <PanelChoice
          label="Subscription"
          options={SUBSCRIPTION_OPTIONS}
          value={phone.billing.getSubscription()}
          onChange={phone.billing.setSubscription}
        />
        <PanelChoice
          label="Store"
          options={STORE_OPTIONS}
          value={phone.billing.getStoreBehavior()}
          onChange={createHandler(phone.billing.setStoreBehavior)}
        />
      </PanelGroup>
    </>
  )
}
