import { StyleSheet, View } from 'react-native'

import { Kit } from '../../../src/components/Kit'
import { useI18n } from '../../../src/i18n'
import { SIDES } from '../../../src/match'
import { IconButton } from './IconButton'
import { Label } from './Label'
import { COLORS } from './theme'
import { Touchable } from './Touchable'
import { useBackAction } from './useBackAction'
import { useTeams } from './useTeams'

/** A screen that asks `question` and offers both teams. `children` go above the question. */
export function SideChoice({ question, onChoose, onCancel, testID, children }) {
  const { t } = useI18n()
  const teams = useTeams()
  useBackAction(onCancel)

  return (
    <View testID={testID} style={styles.screen}>
      {children}
      <Label
        role="heading"
        size={children ? 13 : 15}
        lineCount={children ? 1 : 2}
        style={[styles.question, !children && styles.soleQuestion]}
      >
        {question}
      </Label>
      <View style={[styles.teams, !children && styles.centeredTeams]}>
        {SIDES.map((side) => (
          <Touchable
            key={side}
            testID={`watch-choose-${side}`}
            label={teams[side].name}
            style={styles.team}
            onPress={() => onChoose(side)}
          >
            <Kit colors={teams[side].colors} size={34} />
            <Label isFigure size={14}>
              {teams[side].name}
            </Label>
          </Touchable>
        ))}
      </View>
      <IconButton testID="watch-back" icon="close" label={t('actions.cancel')} onPress={onCancel} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  question: { maxWidth: 156, marginBottom: 5 },
  soleQuestion: { maxWidth: 136, marginBottom: 10 },
  centeredTeams: { marginBottom: 10 },
  teams: { flexDirection: 'row', gap: 4 },
  team: {
    width: 80,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: 20,
    backgroundColor: COLORS.surface,
  },
})
