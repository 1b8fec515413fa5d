import { type NavigationAction, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/AppProviders';
import { createTestDevice, type TestDeviceOptions } from './createTestDevice';

const Stack = createNativeStackNavigator();

/**
 * Renders `element` as the only screen, inside the app's providers. Its attempts to navigate are
 * collected in `navigationActions`; use `renderApp` to follow them.
 */
export async function renderWithProviders(element: ReactElement, options: TestDeviceOptions = {}) {
  const device = await createTestDevice(options);
  const navigationActions: NavigationAction[] = [];
  await render(
    <AppProviders services={device.services}>
      <NavigationContainer onUnhandledAction={(action) => navigationActions.push(action)}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { ...device, navigationActions };
}
