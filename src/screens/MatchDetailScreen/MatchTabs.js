import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'

import { useI18n } from '../../i18n'
import { MIN_TOUCH_SIZE, useThemedStyles } from '../../theme'
import { EventsTab } from './EventsTab'
import { MapTab } from './MapTab'
import { WorkoutTab } from './WorkoutTab'

const Tab = createBottomTabNavigator()
const SCREEN_OPTIONS = { headerShown: false, tabBarPosition: 'top' }

function TabBar({ state, descriptors, navigation }) {
  const styles = useThemedStyles(createStyles)
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index
        const { title } = descriptors[route.key].options
        return (
          <TouchableRipple
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => navigation.navigate(route.name)}
            testID={`tab-${route.name}`}
          >
            <Text
              variant="labelLarge"
              maxFontSizeMultiplier={1.4}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {title}
            </Text>
          </TouchableRipple>
        )
      })}
    </View>
  )
}

export function MatchTabs({ match }) {
  const { t } = useI18n()
  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={SCREEN_OPTIONS}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Events" options={{ title: t('matchDetail.tabs.events') }}>
        {() => <EventsTab match={match} />}
      </Tab.Screen>
      <Tab.Screen name="Workout" options={{ title: t('matchDetail.tabs.workout') }}>
        {() => <WorkoutTab match={match} />}
      </Tab.Screen>
      <Tab.Screen name="Map" options={{ title: t('matchDetail.tabs.map') }}>
        {() => <MapTab match={match} />}
      </Tab.Screen>
    </Tab.Navigator>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', backgroundColor: colors.surface },
    tab: {
      flex: 1,
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      paddingTop: 3,
      borderBottomWidth: 3,
      borderBottomColor: 'transparent',
    },
    selectedTab: { borderBottomColor: colors.primary },
    label: { textAlign: 'center', color: colors.onSurfaceVariant },
    selectedLabel: { color: colors.primary },
  })
