export interface Coordinates {
  lat: number;
  lon: number;
}

/** `unavailable` means that location services are off or that no fix arrived before the timeout. */
export type LocationResult =
  { status: 'located'; coordinates: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService {
  /** Requests foreground permission if necessary. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
}
