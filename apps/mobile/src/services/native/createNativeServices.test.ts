import { init } from '@sentry/react-native';
import Constants from 'expo-constants';

import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('axios');
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

function createServicesForBuild(extra, hostUri?) {
  Constants.expoConfig = { version: '1.2.0', hostUri, extra };
  return createNativeServices();
}

it('reads the API address without its trailing slash', () => {
  const { config } = createServicesForBuild({ apiUrl: 'https://api.rowrose.test/' });

  expect(config).toEqual({ apiUrl: 'https://api.rowrose.test', appVersion: '1.2.0' });
});

it('uses the Metro host in a development build without an API address', () => {
  expect(createServicesForBuild({}, '192.168.1.20:8081').config.apiUrl).toBe('http://192.168.1.20:8000');
});

it('does not start Sentry without a DSN', () => {
  createServicesForBuild({ apiUrl: 'https://api.rowrose.test' });

  expect(init).not.toHaveBeenCalled();
});

it('names the setting when the API address is missing', () => {
  expect(() => createServicesForBuild({})).toThrow('apiUrl');
});
