import { Text } from 'react-native-paper'

import { AppBar, ScrollContent, Section } from '../components'
import { useI18n } from '../i18n'

const SECTION_KEYS = {
  terms: ['use', 'subscription', 'renewal'],
  privacy: ['storage', 'transfer', 'sharing', 'payment'],
}

/** The route's `page` is 'terms' or 'privacy'. */
export function LegalScreen({ navigation, route }) {
  const { t } = useI18n()
  const { page } = route.params
  return (
    <>
      <AppBar title={t(`legal.${page}.title`)} onBack={navigation.goBack} />
      <ScrollContent>
        {SECTION_KEYS[page].map((key) => (
          <Section key={key} title={t(`legal.${page}.sections.${key}.title`)} isPadded>
            <Text variant="bodyLarge">{t(`legal.${page}.sections.${key}.text`)}</Text>
          </Section>
        ))}
      </ScrollContent>
    </>
  )
}
