import { useFormContext, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { FormScreen, FormTextInput, SectionHeading, useServices } from '../../../components'
import { useI18n } from '../../../i18n'
import { SIDES } from '../../../match'
import { savePreset } from '../../../redux'
import { KitClashNotice } from '../KitClashNotice'
import { createPresetFromDraft } from '../presetDraft'
import { FormatSection, PlayersSection, TiebreakSection } from './RuleSections'
import { TeamTile } from './TeamTile'

export function OverviewScreen({ navigation }) {
  const { t } = useI18n()
  const { clock } = useServices()
  const dispatch = useDispatch()
  const form = useFormContext()
  const name = useWatch({ name: 'name' })

  function saveDraft(draft) {
    return dispatch(savePreset(createPresetFromDraft(draft, clock.getWallMs())))
  }

  return (
    <FormScreen title={name.trim() || t('presets.form.newTitle')} form={form} onSave={saveDraft}>
      <FormTextInput
        control={form.control}
        name="name"
        label={t('presets.form.name')}
        hint={t('presets.form.nameHint')}
        autoCapitalize="words"
      />
      <View style={styles.teams}>
        <SectionHeading>{t('presets.form.teams')}</SectionHeading>
        <View style={styles.tiles}>
          {SIDES.map((side) => (
            <TeamTile
              key={side}
              side={side}
              onPress={() => navigation.navigate('Team', { side })}
            />
          ))}
        </View>
        <KitClashNotice />
      </View>
      <FormatSection />
      <TiebreakSection />
      <PlayersSection />
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  teams: { gap: 8 },
  tiles: { flexDirection: 'row', gap: 8 },
})
