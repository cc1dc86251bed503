import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { useI18n } from '../../../src/i18n'
import { getPlayerStatuses } from '../../../src/match'
import { RANGES } from '../../../src/schemas'
import { selectMatch } from '../redux'
import { Card } from './EventSymbol'
import { joinFacts } from './eventText'
import { Grid, GridCell } from './Grid'
import { Icon } from './Icon'
import { Keypad } from './Keypad'
import { Label } from './Label'
import { ListHeader } from './ListHeader'
import { ListRow } from './ListRow'
import { ScrollList } from './ScrollList'
import { COLORS } from './theme'

/** Higher numbers are rare, and rendering all 99 would delay the screen. The keypad has them. */
const GRID_NUMBER_COUNT = 30
const STATUS_COLORS = { cautioned: COLORS.yellowCard, sentOff: COLORS.redCard }

/** Returns the usual shirt numbers and any higher ones that the side has used in this match. */
function listGridNumbers(events, side) {
  const usualNumbers = Array.from({ length: GRID_NUMBER_COUNT }, (_, index) => index + 1)
  const usedNumbers = events
    .filter((event) => event.side === side && !event.deleted)
    .flatMap(({ playerNumber, playerInNumber }) => [playerNumber, playerInNumber])
    .filter(Boolean)
  return [...new Set([...usualNumbers, ...usedNumbers])].sort((first, second) => first - second)
}

/**
 * Picks a shirt number from the squad, or from a grid without one, or with the keypad.
 *
 * @param {object} props
 * @param {string} [props.editedEventId] Cards are marked as they stood before this event.
 * @param {number} [props.excludedNumber] The other player of a substitution.
 * @param {{ label: string, text: string, testID: string, onPress: Function }} [props.alternative]
 *   A button beside "unknown player" and the keypad.
 * @param {(playerNumber: number | null) => void} props.onPick
 */
export function PlayerPicker({
  side,
  title,
  leading,
  editedEventId,
  excludedNumber,
  alternative,
  onPick,
  onBack,
}) {
  const { t } = useI18n()
  const match = useSelector(selectMatch)
  const [isKeypadOpen, setIsKeypadOpen] = useState(false)
  const statuses = getPlayerStatuses(match, side, editedEventId)
  const squad = match.presetSnapshot.squad.filter((player) => player.side === side)

  function getError(number) {
    if (number < RANGES.playerNumber.min) return t('keypad.range', RANGES.playerNumber)
    if (statuses[number] === 'sentOff') return t('entry.statuses.sentOff')
    return number === excludedNumber ? t('entry.alreadyChosen') : null
  }

  if (isKeypadOpen) {
    return <Keypad getError={getError} onConfirm={onPick} onBack={() => setIsKeypadOpen(false)} />
  }

  const getPlayerProps = (number, name) => ({
    testID: `watch-player-${number}`,
    'aria-label': joinFacts(
      number,
      name,
      statuses[number] && t(`entry.statuses.${statuses[number]}`),
    ),
    isDisabled: getError(number) !== null,
    onPress: () => onPick(number),
  })
  const renderStatus = (number) =>
    statuses[number] && <Card color={STATUS_COLORS[statuses[number]]} size={14} />

  return (
    <ScrollList
      testID="watch-player-screen"
      isFlat={squad.length === 0}
      header={<ListHeader title={title} leading={leading} onBack={onBack} />}
    >
      <Grid>
        <GridCell
          testID="watch-player-unknown"
          label={t('entry.unknownPlayer')}
          onPress={() => onPick(null)}
        >
          <Label isFigure size={24}>
            ?
          </Label>
        </GridCell>
        <GridCell
          testID="watch-open-keypad"
          label={t('keypad.open')}
          onPress={() => setIsKeypadOpen(true)}
        >
          <Icon name="dialpad" />
        </GridCell>
        {alternative && (
          <GridCell
            testID={alternative.testID}
            label={alternative.label}
            onPress={alternative.onPress}
          >
            <Label isFigure size={14}>
              {alternative.text}
            </Label>
          </GridCell>
        )}
        {squad.length === 0 &&
          listGridNumbers(match.events, side).map((number) => (
            <GridCell key={number} {...getPlayerProps(number)}>
              <Label isFigure size={24}>
                {number}
              </Label>
              {renderStatus(number)}
            </GridCell>
          ))}
      </Grid>
      {squad.map(({ number, name }) => (
        <ListRow
          key={number}
          label={name}
          leading={
            <Label isFigure size={24} style={styles.number}>
              {number}
            </Label>
          }
          trailing={renderStatus(number)}
          {...getPlayerProps(number, name)}
        />
      ))}
    </ScrollList>
  )
}

const styles = StyleSheet.create({
  number: { minWidth: 24 },
})
