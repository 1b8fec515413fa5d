import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { LocationResult, LocationService } from '../LocationService';

/** `getCurrentPositionAsync` has no timeout and may never resolve indoors. */
const LOCATION_TIMEOUT_MS = 20_000;

async function requestLocation(): Promise<LocationResult> {
  const permission = await requestForegroundPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timeoutId = setTimeout(reject, LOCATION_TIMEOUT_MS);
  });
  try {
    const { coords } = await Promise.race([getCurrentPositionAsync({ accuracy: Accuracy.High }), timeout]);
    return { status: 'located', coordinates: { lat: coords.latitude, lon: coords.longitude } };
  } finally {
    clearTimeout(timeoutId);
  }
}

export const nativeLocationService: LocationService = {
  getCurrentLocation: () => requestLocation().catch(() => ({ status: 'unavailable' })),
};
