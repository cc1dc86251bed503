import { useDispatch, useSelector } from 'react-redux'

import {
  AppBar,
  ListRow,
  OptionRow,
  ScrollContent,
  Section,
  SwitchRow,
  useServices,
} from '../../components'
import { LANGUAGE_NAMES, useI18n } from '../../i18n'
import { selectSettings, updateSettings } from '../../redux'
import { BackupSection } from './BackupSection'
import { RefereeNameField } from './RefereeNameField'
import { SubscriptionSection } from './SubscriptionSection'

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1)

function createOptions(values, getLabel) {
  return values.map((value) => ({ value, label: getLabel(value) }))
}

export function SettingsScreen({ navigation }) {
  const { t, format } = useI18n()
  const { system } = useServices()
  const dispatch = useDispatch()
  const settings = useSelector(selectSettings)
  const deviceDefaultLabel = t('settings.display.deviceDefault')

  function bindSetting(name) {
    return {
      value: settings[name],
      onChange: (value) => dispatch(updateSettings({ [name]: value })),
      testID: `setting-${name}`,
    }
  }

  return (
    <>
      <AppBar title={t('common.tabs.settings')} />
      <ScrollContent>
        <SubscriptionSection />

        <Section title={t('settings.referee.title')}>
          <RefereeNameField {...bindSetting('refereeName')} />
          <OptionRow
            icon="calendar-start"
            label={t('settings.referee.seasonStart')}
            options={createOptions(MONTHS, (month) => format.month(month))}
            {...bindSetting('seasonStartMonth')}
          />
          <SwitchRow
            icon="cards-outline"
            label={t('settings.referee.offenceCodes')}
            description={t('settings.referee.offenceCodesDescription')}
            {...bindSetting('showsOffenceCodes')}
          />
        </Section>

        <Section title={t('settings.watch.title')}>
          <OptionRow
            icon="timer-outline"
            label={t('settings.watch.clockDirection')}
            options={createOptions(['up', 'down'], (direction) =>
              t(`settings.watch.clockDirections.${direction}`),
            )}
            {...bindSetting('clockDirection')}
          />
          <ListRow
            icon="watch-vibrate"
            label={t('guide.title')}
            description={t('settings.watch.guideDescription')}
            hasChevron
            testID="open-watch-guide"
            onPress={() => navigation.navigate('WatchGuide')}
          />
        </Section>

        <Section title={t('settings.display.title')}>
          <OptionRow
            icon="translate"
            label={t('settings.display.language')}
            options={[
              { value: null, label: deviceDefaultLabel },
              ...createOptions(Object.keys(LANGUAGE_NAMES), (language) => LANGUAGE_NAMES[language]),
            ]}
            {...bindSetting('language')}
          />
          <OptionRow
            icon="theme-light-dark"
            label={t('settings.display.theme')}
            options={[
              { value: 'system', label: deviceDefaultLabel },
              ...createOptions(['light', 'dark'], (theme) => t(`settings.display.themes.${theme}`)),
            ]}
            {...bindSetting('theme')}
          />
          <OptionRow
            icon="map-marker-distance"
            label={t('settings.display.distanceUnit')}
            options={createOptions(['km', 'mi'], (unit) =>
              t(`settings.display.distanceUnits.${unit}`),
            )}
            {...bindSetting('distanceUnit')}
          />
        </Section>

        <BackupSection />

        <Section title={t('settings.about.title')}>
          <ListRow
            icon="file-document-outline"
            label={t('legal.terms.title')}
            hasChevron
            onPress={() => navigation.navigate('Legal', { page: 'terms' })}
          />
          <ListRow
            icon="shield-lock-outline"
            label={t('legal.privacy.title')}
            hasChevron
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
          <ListRow
            icon="information-outline"
            label={t('settings.about.version')}
            description={system.appVersion}
          />
        </Section>
      </ScrollContent>
    </>
  )
}
