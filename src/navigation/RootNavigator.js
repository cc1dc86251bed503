import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import { useMemo } from 'react'
import { useTheme } from 'react-native-paper'

import { useStackScreenOptions } from '../components'
import { useI18n } from '../i18n'
import {
  CardScreen,
  EventFormScreen,
  LegalScreen,
  MatchDetailScreen,
  MatchFormScreen,
  PaywallScreen,
  PresetFormScreen,
  ReplayScreen,
  ReportScreen,
  WatchGuideScreen,
} from '../screens'
import { MainTabs } from './MainTabs'
import { PaywallPrompt } from './PaywallPrompt'

const Stack = createStackNavigator()

function createNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
    },
  }
}

export function RootNavigator() {
  const { isRightToLeft } = useI18n()
  const theme = useTheme()
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])
  const screenOptions = useStackScreenOptions()

  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
        <Stack.Screen name="EventForm" component={EventFormScreen} />
        <Stack.Screen name="MatchForm" component={MatchFormScreen} />
        <Stack.Screen name="PresetForm" component={PresetFormScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Card" component={CardScreen} />
        <Stack.Screen name="Replay" component={ReplayScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="WatchGuide" component={WatchGuideScreen} />
      </Stack.Navigator>
      <PaywallPrompt />
    </NavigationContainer>
  )
}
