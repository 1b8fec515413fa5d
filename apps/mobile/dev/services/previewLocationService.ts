import type { LocationService } from '../../src/services/LocationService';

const LOCATION_TIMEOUT_MS = 10_000;

export const previewLocationService: LocationService = {
  getCurrentLocation: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'located', coordinates: { lat: coords.latitude, lon: coords.longitude } }),
        (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: LOCATION_TIMEOUT_MS },
      );
    }),
};
