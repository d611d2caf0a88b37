import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { AppServicesProvider } from '../../src/components/AppServicesProvider';
import { UiProviders } from '../../src/components/layout/UiProviders';
import type { RootStackParamList } from '../../src/navigation/routes';
import { PlatformAdaptersContext } from '../../src/platform/platform-adapters';
import { createTestServices, type TestServicesOptions } from './create-test-services';
import { setWindowSize, type WindowName } from './window-size';

const ROUTE_NAMES: (keyof RootStackParamList)[] = [
  'Tabs',
  'Welcome',
  'ServerSetup',
  'AddServer',
  'Launch',
  'RepoSettings',
  'Schedules',
  'SessionSearch',
  'Session',
  'Result',
  'Terminal',
  'Note',
  'ServerSettings',
  'EditServer',
  'PairedDevices',
  'AllowRules',
  'ModelPrices',
];

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

interface RenderScreenOptions extends TestServicesOptions {
  name: string;
  params?: object;
  windowName?: WindowName;
}

/** Renders `Screen` as route `name`, pushed on `Tabs`. Every other route is an empty screen. */
export async function renderScreen(Screen, { name, params, windowName, ...options }: RenderScreenOptions) {
  setWindowSize(windowName);
  const services = await createTestServices(options);
  const navigationRef = createNavigationContainerRef();
  const view = render(
    <PlatformAdaptersContext value={services.platformAdapters}>
      <AppServicesProvider services={services}>
        <UiProviders>
          <NavigationContainer
            ref={navigationRef}
            initialState={{ routes: [{ name: 'Tabs' }, { name, params }] }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {[...new Set([...ROUTE_NAMES, name])].map((routeName) => (
                <Stack.Screen
                  key={routeName}
                  name={routeName}
                  component={routeName === name ? Screen : EmptyScreen}
                />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </UiProviders>
      </AppServicesProvider>
    </PlatformAdaptersContext>,
  );
  await act(async () => undefined);
  return { services, platformAdapters: services.platformAdapters, navigationRef, unmount: view.unmount };
}
