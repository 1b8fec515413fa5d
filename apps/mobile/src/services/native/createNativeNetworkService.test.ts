import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNativeNetworkService } from './createNativeNetworkService';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

function collectConnectivity(states) {
  const values = [];
  createNativeNetworkService('https://api.rowrose.test').subscribeToConnectivity((value) =>
    values.push(value),
  );
  states.forEach((state) => addEventListener.mock.lastCall[0](state));
  return values;
}

it('probes the API instead of a third party', () => {
  createNativeNetworkService('https://api.rowrose.test');

  expect(configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.rowrose.test/health');
});

it.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('converts %j to isOnline %s', (state, expected) => {
  expect(collectConnectivity([state])).toEqual([expected]);
});

it('reports only changes', () => {
  const states = [true, true, false, false, true].map((isConnected) => ({ isConnected }));

  expect(collectConnectivity(states)).toEqual([true, false, true]);
});

it('reads the network state again when the app returns to the foreground', () => {
  createNativeNetworkService('https://api.rowrose.test');
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});
