import type { LocationResult, LocationService } from '../../src/services/LocationService';

export interface FakeLocationService extends LocationService {
  result: LocationResult;
}

export function createFakeLocationService(): FakeLocationService {
  const service: FakeLocationService = {
    result: { status: 'located', coordinates: { lat: 44.6123, lon: 7.9876 } },
    getCurrentLocation: async () => service.result,
  };
  return service;
}
