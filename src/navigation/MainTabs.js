import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { StyleSheet } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ArrivedMatchBanner } from '../components'
import { useI18n } from '../i18n'
import { MatchesScreen, PresetsScreen, SettingsScreen, StatsScreen } from '../screens'
import { FONT_FAMILIES } from '../theme'

const TAB_BAR_HEIGHT = 60
const TABS = [
  { name: 'Matches', key: 'matches', icon: 'whistle', component: MatchesScreen },
  { name: 'Presets', key: 'presets', icon: 'clipboard-text-outline', component: PresetsScreen },
  { name: 'Stats', key: 'stats', icon: 'chart-box-outline', component: StatsScreen },
  { name: 'Settings', key: 'settings', icon: 'cog-outline', component: SettingsScreen },
]

const Tab = createBottomTabNavigator()

function renderTabBar(props) {
  return (
    <>
      <ArrivedMatchBanner />
      <BottomTabBar {...props} />
    </>
  )
}

export function MainTabs() {
  const { t } = useI18n()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, key, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${key}`),
            tabBarAccessibilityLabel: t(`common.tabs.${key}`),
            tabBarButtonTestID: `tab-${key}`,
            tabBarIcon: ({ color }) => <Icon source={icon} size={26} color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  )
}

const styles = StyleSheet.create({
  label: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal', fontSize: 12, lineHeight: 18 },
})
