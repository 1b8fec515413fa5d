import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { nativeLocationService } from './nativeLocationService';

jest.mock('expo-location');
jest.useFakeTimers();

beforeEach(() => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

it('returns the coordinates of a fix', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 44.6, longitude: 7.9 } });

  expect(await nativeLocationService.getCurrentLocation()).toEqual({
    status: 'located',
    coordinates: { lat: 44.6, lon: 7.9 },
  });
});

it('reports a denied permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeLocationService.getCurrentLocation()).toEqual({ status: 'denied' });
});

it('reports disabled location services as unavailable', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await nativeLocationService.getCurrentLocation()).toEqual({ status: 'unavailable' });
});

it('reports unavailable when no fix arrives before the timeout', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = nativeLocationService.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
