import { createStackNavigator } from '@react-navigation/stack'

import { MatchLoader, useStackScreenOptions } from '../../components'
import { useI18n } from '../../i18n'
import { PreviewStep } from './PreviewStep'
import { SetupStep } from './SetupStep'

const Stack = createStackNavigator()

export function ReportScreen({ route }) {
  const { t } = useI18n()
  const screenOptions = useStackScreenOptions()
  return (
    <MatchLoader matchId={route.params.matchId} title={t('report.title')}>
      {(match) => (
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="ReportSetup">{() => <SetupStep match={match} />}</Stack.Screen>
          <Stack.Screen name="ReportPreview">{() => <PreviewStep match={match} />}</Stack.Screen>
        </Stack.Navigator>
      )}
    </MatchLoader>
  )
}
