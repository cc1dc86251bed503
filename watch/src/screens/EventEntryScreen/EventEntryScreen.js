import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { getOppositeSide } from '../../../../src/match'
import {
  COLORS,
  EventSymbol,
  formatEventTime,
  Icon,
  joinFacts,
  PlayerPicker,
  useEventNotices,
  useRouter,
  useTeams,
} from '../../components'
import { recordEvent, selectMatch, vibrate } from '../../redux'
import { BenchChoice } from './BenchChoice'
import { EventTypeChoice } from './EventTypeChoice'
import { useIdleTimeout } from './useIdleTimeout'

const IDLE_TIMEOUT_MS = 20_000

/** Asks for an event's type and players. `matchTime` is the instant at which the team was tapped. */
export function EventEntryScreen({ side, matchTime }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const router = useRouter()
  const teams = useTeams()
  const { presetSnapshot } = useSelector(selectMatch)
  const { showRecorded } = useEventNotices()
  // Each step keeps the event fields known so far, so going back also takes back an answer.
  const [steps, setSteps] = useState([{ name: 'type', fields: { side } }])
  const { name: stepName, fields } = steps.at(-1)
  const restartIdleTimeout = useIdleTimeout(IDLE_TIMEOUT_MS, () =>
    fields.type ? saveEvent({}) : router.closeAll(),
  )

  function saveEvent(changes) {
    showRecorded(dispatch(recordEvent({ ...fields, ...changes, matchTime })))
    router.closeAll()
  }

  function openStep(name, changes) {
    restartIdleTimeout()
    dispatch(vibrate('confirmation'))
    setSteps([...steps, { name, fields: { ...fields, ...changes } }])
  }

  function getAlternative() {
    if (stepName !== 'player' || fields.isOwnGoal || fields.recipientType) return null
    if (fields.type === 'goal') {
      return {
        testID: 'watch-own-goal',
        label: t('entry.ownGoal'),
        text: t('entry.ownGoalShort'),
        onPress: () => openStep('player', { side: getOppositeSide(side), isOwnGoal: true }),
      }
    }
    if (fields.type !== 'yellow' && fields.type !== 'red') return null
    const label = t('entry.bench')
    return { testID: 'watch-bench', label, text: label, onPress: () => openStep('bench') }
  }

  function getPrompt() {
    if (stepName === 'playerIn') return t('entry.playerOn')
    if (fields.type === 'sub') return t('entry.playerOff')
    if (fields.isOwnGoal) return t('entry.ownGoalShort')
    if (fields.recipientType) return t('entry.bench')
    return formatEventTime(matchTime, presetSnapshot, t)
  }

  function renderSymbol() {
    if (fields.type !== 'sub') return <EventSymbol type={fields.type} size={15} />
    return stepName === 'playerIn' ? (
      <Icon name="arrow-up-bold" size={15} color={COLORS.running} />
    ) : (
      <Icon name="arrow-down-bold" size={15} color={COLORS.danger} />
    )
  }

  function pickPlayer(number) {
    if (stepName === 'playerIn') saveEvent({ playerInNumber: number })
    else if (fields.type === 'sub') openStep('playerIn', { playerNumber: number })
    else saveEvent({ playerNumber: number })
  }

  function chooseRecipient(recipientType) {
    if (recipientType === 'official') saveEvent({ recipientType })
    else openStep('player', { recipientType })
  }

  function renderStep() {
    const title = joinFacts(teams[fields.side].code, getPrompt())
    if (stepName === 'type') {
      return (
        <EventTypeChoice
          team={teams[side]}
          title={title}
          onChoose={(type) => openStep('player', { type })}
          onCancel={router.close}
        />
      )
    }
    const headerProps = {
      title,
      leading: renderSymbol(),
      onBack: () => setSteps(steps.slice(0, -1)),
    }
    if (stepName === 'bench') return <BenchChoice onChoose={chooseRecipient} {...headerProps} />
    return (
      <PlayerPicker
        key={steps.length}
        side={fields.side}
        excludedNumber={fields.playerNumber}
        alternative={getAlternative()}
        onPick={pickPlayer}
        {...headerProps}
      />
    )
  }

  /** Observes every touch without taking it from the control under it. */
  function observeTouch() {
    restartIdleTimeout()
    return false
  }

  return (
    <View style={styles.screen} onStartShouldSetResponderCapture={observeTouch}>
      {renderStep()}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
