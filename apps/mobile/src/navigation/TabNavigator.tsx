import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useIsWideLayout } from '../hooks/use-is-wide-layout';
import { NotesScreen } from '../screens/NotesScreen';
import { SessionListScreen } from '../screens/SessionListScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { UsageScreen } from '../screens/UsageScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const isWideLayout = useIsWideLayout();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWideLayout ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="SessionList" component={SessionListScreen} />
      <Tab.Screen name="Notes" component={NotesScreen} />
      <Tab.Screen name="Usage" component={UsageScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
