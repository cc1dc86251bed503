import { StyleSheet, View } from 'react-native'

import { Kit } from '../../../../src/components/Kit'
import { useI18n } from '../../../../src/i18n'
import { SIDES } from '../../../../src/match'
import { COLORS, formatEventSummary, Icon, Label, TimedRing, useTeams } from '../../components'

const ACTION_SYMBOLS = {
  pause: { icon: 'pause', color: COLORS.paused },
  resume: { icon: 'play', color: COLORS.running },
  undo: { icon: 'undo', color: COLORS.addedTime },
  undoRefused: { icon: 'cancel', color: COLORS.secondaryText },
}

function Caption({ children }) {
  return (
    <Label lineCount={2} color={COLORS.secondaryText} style={styles.caption}>
      {children}
    </Label>
  )
}

function GoalPicker({ selection }) {
  const { t } = useI18n()
  const teams = useTeams()
  const isCancel = selection === 'cancel'
  return (
    <>
      <View aria-hidden={isCancel} style={isCancel && styles.invisible}>
        <Caption>{t('crown.goalFor')}</Caption>
      </View>
      <View style={styles.choices}>
        {SIDES.map((side) => (
          <View key={side} style={side !== selection && styles.unselected}>
            <Kit colors={teams[side].colors} size={side === selection ? 60 : 34} />
          </View>
        ))}
        <Icon
          name="close"
          size={isCancel ? 52 : 26}
          color={isCancel ? COLORS.text : COLORS.dimText}
        />
      </View>
      <Label testID="watch-crown-selection" isFigure size={26}>
        {isCancel ? t('actions.cancel') : teams[selection].shortName}
      </Label>
      <Caption>{isCancel ? t('crown.letGoToCancel') : t('crown.letGoToSave')}</Caption>
    </>
  )
}

function PendingAction({ type, event }) {
  const { t } = useI18n()
  const teams = useTeams()
  const { icon, color } = ACTION_SYMBOLS[type]
  return (
    <>
      <Icon name={icon} size={52} color={color} />
      <Label testID="watch-crown-selection" isFigure size={26} lineCount={2}>
        {t(`crown.actions.${type}`)}
      </Label>
      {event && <Label lineCount={2}>{formatEventSummary(event, teams, t)}</Label>}
      <Caption>{type === 'undoRefused' ? t('crown.undoLimit') : t('crown.letGoToConfirm')}</Caption>
    </>
  )
}

/** Shows what the crown will do when it rests. `overlay` is the result of useCrownGestures. */
export function CrownOverlay({ overlay }) {
  const { type, selection, event, commitDelayMs, restartCount } = overlay
  return (
    <View testID="watch-crown-overlay" aria-live="assertive" style={styles.overlay}>
      {type === 'goal' ? (
        <GoalPicker selection={selection} />
      ) : (
        <PendingAction type={type} event={event} />
      )}
      <TimedRing key={restartCount} durationMs={commitDelayMs} />
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 18,
    backgroundColor: COLORS.background,
  },
  caption: { maxWidth: 116 },
  choices: { height: 62, flexDirection: 'row', alignItems: 'center', gap: 8 },
  invisible: { opacity: 0 },
  unselected: { opacity: 0.45 },
})
