import type { Coordinates } from '../../services/LocationService';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(first: Coordinates, second: Coordinates): number {
  const computeHaversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeFactor = Math.cos(first.lat * RADIANS_PER_DEGREE) * Math.cos(second.lat * RADIANS_PER_DEGREE);
  const haversine =
    computeHaversine(second.lat - first.lat) + latitudeFactor * computeHaversine(second.lon - first.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
