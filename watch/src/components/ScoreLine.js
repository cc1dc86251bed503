import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { Kit } from '../../../src/components/Kit'
import { useI18n } from '../../../src/i18n'
import { getScore } from '../../../src/match'
import { MIN_TOUCH_SIZE } from '../../../src/theme/tokens'
import { selectMatch } from '../redux'
import { Label } from './Label'
import { Touchable } from './Touchable'
import { useTeams } from './useTeams'

function TeamMark({ team, kitSize, hasName, onPress }) {
  const content = (
    <>
      <Kit colors={team.colors} size={kitSize} />
      {hasName && (
        <Label isFigure size={12}>
          {team.name}
        </Label>
      )}
    </>
  )
  const style = [styles.team, hasName && styles.namedTeam]
  if (!onPress) return <View style={style}>{content}</View>
  return (
    <Touchable
      testID={`watch-team-${team.side}`}
      label={team.name}
      style={style}
      onPress={() => onPress(team.side)}
    >
      {content}
    </Touchable>
  )
}

/** The score between both kits. A match without a recorded score shows the teams alone. */
export function ScoreLine({ size, kitSize, onTeamPress, testID }) {
  const { t, format } = useI18n()
  const { events, isScoreRecorded } = useSelector(selectMatch)
  const teams = useTeams()
  const { home, away } = getScore(events)
  const markProps = { kitSize, hasName: !isScoreRecorded, onPress: onTeamPress }
  const hasTwoDigitScore = Math.max(home, away) >= 10

  return (
    <View style={styles.line}>
      <TeamMark team={teams.home} {...markProps} />
      {isScoreRecorded && (
        <Label
          testID={testID}
          aria-label={t('score', {
            homeName: teams.home.name,
            homeScore: home,
            awayName: teams.away.name,
            awayScore: away,
          })}
          isFigure
          size={hasTwoDigitScore ? size * 0.72 : size}
          style={styles.score}
        >
          {format.score(home, away)}
        </Label>
      )}
      <TeamMark team={teams.away} {...markProps} />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  team: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  namedTeam: { width: 68, paddingHorizontal: 2 },
  score: { marginHorizontal: -3, pointerEvents: 'none' },
})
