import * as z from 'zod/mini'

import {
  createPlayerNumberFieldSchema,
  createTextFieldSchema,
  parsePlayerNumber,
} from '../../components'
import { CAUTION_OFFENCES, createEvent, formatEventMinute, SENDING_OFF_OFFENCES } from '../../match'
import { eventSchema, MAX_LENGTHS } from '../../schemas'
import {
  formatMinuteText,
  formatPhaseValue,
  getEventTime,
  getPeriodEndMinutes,
  parseMinuteText,
} from './eventTime'

const OFFENCES_BY_TYPE = {
  goal: [],
  yellow: CAUTION_OFFENCES,
  red: SENDING_OFF_OFFENCES,
  sinBin: CAUTION_OFFENCES,
  sub: [],
}

export function getOffences(type) {
  return OFFENCES_BY_TYPE[type]
}

export function isCardType(type) {
  return type === 'yellow' || type === 'red'
}

/** Returns the form values of `event`, or those of a new event when it is undefined. */
export function getEventValues(match, event) {
  const source = event ?? createEvent({ type: 'goal', side: 'home' })
  return {
    type: source.type,
    side: source.side,
    phase: formatPhaseValue(source),
    minute: event?.matchPhase === 'play' ? formatMinuteText(event, match.presetSnapshot) : '',
    recipientType: source.recipientType,
    playerNumber: String(source.playerNumber ?? ''),
    playerName: source.playerName ?? '',
    playerInNumber: String(source.playerInNumber ?? ''),
    playerInName: source.playerInName ?? '',
    offence: source.offence,
    isPenalty: source.isPenalty,
    isOwnGoal: source.isOwnGoal,
  }
}

/** The form keeps the fields of every type while the user switches; this resets the hidden ones. */
function resetHiddenValues(values) {
  const { type } = values
  return {
    ...values,
    ...(type === 'goal' ? { phase: 'play' } : { isPenalty: false, isOwnGoal: false }),
    ...(type !== 'sub' && { playerInNumber: '', playerInName: '' }),
    ...(!isCardType(type) && { recipientType: 'player' }),
    ...(!getOffences(type).includes(values.offence) && { offence: null }),
  }
}

function getMinuteError({ phase, minute }, match, t) {
  const { error } = phase === 'play' ? parseMinuteText(minute, match) : {}
  if (!error) return null
  if (error === 'abandoned') {
    const lastMinute = formatEventMinute(match.abandonment, match.presetSnapshot)
    return t('report.result.abandonedAt', { minute: lastMinute })
  }
  const endMinutes = getPeriodEndMinutes(match)
  return t(`eventForm.errors.minute.${error}`, {
    firstEnd: endMinutes[0],
    lastEnd: endMinutes[endMinutes.length - 1],
  })
}

/** Returns the form's schema. Its output is the editable fields of an event. */
export function createEventFormSchema(match, event, t) {
  const nameField = createTextFieldSchema(MAX_LENGTHS.name, t)
  const numberField = createPlayerNumberFieldSchema(t)
  const fieldsSchema = z.extend(
    z.pick(eventSchema, {
      type: true,
      side: true,
      recipientType: true,
      offence: true,
      isPenalty: true,
      isOwnGoal: true,
    }),
    {
      phase: z.string(),
      minute: z.string(),
      playerNumber: numberField,
      playerName: nameField,
      playerInNumber: numberField,
      playerInName: nameField,
    },
  )

  function checkRelatedFields(values, context) {
    const minuteError = getMinuteError(values, match, t)
    if (minuteError) context.addIssue({ path: ['minute'], message: minuteError })
    if (values.playerInNumber !== null && values.playerInNumber === values.playerNumber) {
      context.addIssue({ path: ['playerInNumber'], message: t('eventForm.errors.samePlayer') })
    }
  }

  function createEventFields({ phase, minute, playerName, playerInName, ...fields }) {
    return {
      ...fields,
      ...getEventTime({ phase, minute }, match, event),
      playerName: playerName || null,
      playerInName: playerInName || null,
    }
  }

  return z.pipe(
    z.pipe(z.transform(resetHiddenValues), fieldsSchema.check(z.superRefine(checkRelatedFields))),
    z.transform(createEventFields),
  )
}

/**
 * Returns the name to show after the side or number changed. A name that the user typed stays; a
 * blank one, or one that came from a squad, follows the number.
 */
export function getNameForNumber({ side, numberText, name }, squad) {
  if (name !== '' && !squad.some((player) => player.name === name)) return name
  const number = parsePlayerNumber(numberText)
  return squad.find((player) => player.side === side && player.number === number)?.name ?? ''
}
