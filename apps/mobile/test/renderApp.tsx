import { CommonActions } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { createTestDevice, type TestDeviceOptions } from './createTestDevice';

/** Renders the whole app with its real navigation and a real SQLite database. */
export async function renderApp(options: TestDeviceOptions = {}) {
  const device = await createTestDevice(options);
  await render(<App services={device.services} />);

  return {
    ...device,
    navigate: (routeName: string, params?: object) =>
      act(async () => navigationRef.dispatch(CommonActions.navigate(routeName, params))),
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    /** Simulates a cold start on the same phone. */
    async restartApp() {
      await screen.unmount();
      await render(<App services={device.services} />);
    },
  };
}
