import { StyleSheet, View } from 'react-native'

import { Kit } from '../../components'
import { useI18n } from '../../i18n'
import { SIDES } from '../../match'
import { scaleLength } from './cardSize'
import { CardText } from './CardText'

const SHORT_NAME_LENGTH = 12
const MEDIUM_NAME_LENGTH = 32
const SHORT_SCORE_PATTERN = /^\D*\d\D\d\D*$/

/** Both names have the size that the longer one needs. */
function getNameSize({ home, away }) {
  const length = Math.max(home.length, away.length)
  if (length <= SHORT_NAME_LENGTH) return 18
  return length <= MEDIUM_NAME_LENGTH ? 15 : 11
}

function ScorerRows({ rows }) {
  return (
    <View style={styles.column}>
      {rows.map(({ name, detail }, index) => (
        <View key={index} style={styles.scorer}>
          {name && (
            <CardText size={11} color="onHeroVariant" style={styles.scorerName}>
              {name}
            </CardText>
          )}
          <CardText size={11} color="onHeroVariant" style={styles.scorerDetail}>
            {detail}
          </CardText>
        </View>
      ))}
    </View>
  )
}

/** The kits, the score, the team names and the scorers. */
export function CardResult({ content: { teamNames, score, resultNote, scorerRows }, preset }) {
  const { t } = useI18n()
  return (
    <View style={styles.result}>
      <View style={styles.kits}>
        <Kit colors={preset.homeColors} size={scaleLength(68)} />
        <View style={styles.score}>
          {score ? (
            <CardText size={SHORT_SCORE_PATTERN.test(score) ? 80 : 52} font="figure">
              {score}
            </CardText>
          ) : (
            <CardText size={44} font="figure" color="heroAccent">
              {t('matchDetail.header.versus')}
            </CardText>
          )}
        </View>
        <Kit colors={preset.awayColors} size={scaleLength(68)} />
      </View>
      <View style={styles.row}>
        {SIDES.map((side) => (
          <CardText
            key={side}
            size={getNameSize(teamNames)}
            font="semiBold"
            numberOfLines={4}
            style={styles.column}
          >
            {teamNames[side]}
          </CardText>
        ))}
      </View>
      {scorerRows && (
        <View style={styles.row}>
          {SIDES.map((side) => (
            <ScorerRows key={side} rows={scorerRows[side]} />
          ))}
        </View>
      )}
      {resultNote && (
        <CardText size={15} font="semiBold" color="heroAccent">
          {resultNote}
        </CardText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  result: { alignSelf: 'stretch', gap: scaleLength(4) },
  kits: {
    flexDirection: 'row',
    alignItems: 'center',
    height: scaleLength(76),
    paddingHorizontal: scaleLength(32),
  },
  score: { flex: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { width: scaleLength(132) },
  scorer: { flexDirection: 'row', justifyContent: 'center', gap: scaleLength(4) },
  scorerName: { flexShrink: 1 },
  scorerDetail: { flexShrink: 0 },
})
