import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useIsDemoActive, useServers } from '../hooks/use-servers';
import { AddServerScreen } from '../screens/AddServerScreen';
import { AllowRulesScreen } from '../screens/AllowRulesScreen';
import { EditServerScreen } from '../screens/EditServerScreen';
import { LaunchScreen } from '../screens/LaunchScreen';
import { ModelPricesScreen } from '../screens/ModelPricesScreen';
import { NoteScreen } from '../screens/NoteScreen';
import { PairedDevicesScreen } from '../screens/PairedDevicesScreen';
import { RepoSettingsScreen } from '../screens/RepoSettingsScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { SchedulesScreen } from '../screens/SchedulesScreen';
import { ServerSettingsScreen } from '../screens/ServerSettingsScreen';
import { ServerSetupScreen } from '../screens/ServerSetupScreen';
import { SessionScreen } from '../screens/SessionScreen';
import { SessionSearchScreen } from '../screens/SessionSearchScreen';
import { TerminalScreen } from '../screens/TerminalScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useTheme } from '../theme/theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNotificationTarget } from './use-notification-target';
import { usePairingLinks } from './use-pairing-links';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { scheme, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const hasServers = useServers().length > 0;
  const isDemoActive = useIsDemoActive();
  usePairingLinks(navigationRef);
  useNotificationTarget(navigationRef);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* A change of key closes every screen, so none outlives the servers that it shows. */}
        <Stack.Group navigationKey={`${hasServers}:${isDemoActive}`}>
          {hasServers ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="SessionSearch" component={SessionSearchScreen} />
              <Stack.Screen name="Launch" component={LaunchScreen} />
              <Stack.Screen name="RepoSettings" component={RepoSettingsScreen} />
              <Stack.Screen name="Schedules" component={SchedulesScreen} />
              <Stack.Screen name="Session" component={SessionScreen} />
              <Stack.Screen name="Result" component={ResultScreen} />
              <Stack.Screen name="Note" component={NoteScreen} />
              <Stack.Screen name="Terminal" component={TerminalScreen} />
              <Stack.Screen name="ServerSettings" component={ServerSettingsScreen} />
              <Stack.Screen name="EditServer" component={EditServerScreen} />
              <Stack.Screen name="PairedDevices" component={PairedDevicesScreen} />
              <Stack.Screen name="AllowRules" component={AllowRulesScreen} />
              <Stack.Screen name="ModelPrices" component={ModelPricesScreen} />
            </>
          ) : (
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
          )}
          <Stack.Screen name="ServerSetup" component={ServerSetupScreen} />
          <Stack.Screen name="AddServer" component={AddServerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
