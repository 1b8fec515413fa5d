import { init } from '@sentry/react-native';
import Constants from 'expo-constants';

import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

function createServicesForBuild(extra) {
  Constants.expoConfig = { version: '1.2.0', extra };
  return createNativeServices();
}

it('reads the API address without its trailing slash', () => {
  const { config } = createServicesForBuild({ apiUrl: 'https://api.rowrose.test/' });

  expect(config).toEqual({ apiUrl: 'https://api.rowrose.test', appVersion: '1.2.0' });
});

it('does not start Sentry without a DSN', () => {
  createServicesForBuild({ apiUrl: 'https://api.rowrose.test' });

  expect(init).not.toHaveBeenCalled();
});

it('names the setting when the API address is missing', () => {
  expect(() => createServicesForBuild({})).toThrow('apiUrl');
});
