import { StyleSheet, View } from 'react-native'

import { AppBar, ListRow, ScrollContent, Section, WatchIllustration } from '../../components'
import { useI18n } from '../../i18n'
import { VibrationRow } from './VibrationRow'

const GESTURE_ICONS = {
  touch: {
    pause: 'gesture-tap-hold',
    event: 'gesture-tap',
    end: 'flag-checkered',
    lock: 'water-outline',
  },
  crown: { pause: 'arrow-up', undo: 'arrow-down', goal: 'arrow-u-down-right' },
}
const CROWN_VIBRATION_KINDS = [
  'crownToggle',
  'crownHome',
  'crownAway',
  'crownCancel',
  'crownUndo',
  'refusal',
]
const ALERT_KINDS = [
  'periodWarning',
  'periodEnd',
  'addedTimeWarning',
  'addedTimeEnd',
  'breakEnd',
  'sinBinEnd',
  'secondCaution',
  'pauseReminder',
]

export function WatchGuideScreen({ navigation }) {
  const { t } = useI18n()
  return (
    <>
      <AppBar title={t('guide.title')} onBack={navigation.goBack} />
      <ScrollContent>
        <View style={styles.illustration}>
          <WatchIllustration size={168} />
        </View>
        {Object.entries(GESTURE_ICONS).map(([group, icons]) => (
          <Section key={group} title={t(`guide.${group}.title`)}>
            {Object.entries(icons).map(([gesture, icon]) => (
              <ListRow
                key={gesture}
                icon={icon}
                label={t(`guide.${group}.${gesture}.title`)}
                description={t(`guide.${group}.${gesture}.text`)}
              />
            ))}
          </Section>
        ))}
        <Section title={t('guide.vibrations.crownTitle')}>
          {CROWN_VIBRATION_KINDS.map((kind) => (
            <VibrationRow key={kind} kind={kind} />
          ))}
        </Section>
        <Section title={t('guide.vibrations.title')}>
          {ALERT_KINDS.map((kind) => (
            <VibrationRow key={kind} kind={kind} />
          ))}
        </Section>
      </ScrollContent>
    </>
  )
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center' } })
