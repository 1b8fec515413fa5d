import type { Coordinates } from '../LocationService';

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** About 450 m of latitude: one vineyard unit with its surroundings. */
const MIN_SPAN_DEG = 0.004;
/** Leaves room for the pins, which are drawn above their coordinates. */
const LATITUDE_PADDING_FACTOR = 2;
const LONGITUDE_PADDING_FACTOR = 1.4;
const NORTHWARD_OFFSET_FRACTION = 0.1;
const MAX_LATITUDE_DEG = 85;
const WORLD_REGION: MapRegion = { latitude: 20, longitude: 0, latitudeDelta: 120, longitudeDelta: 120 };

function getBounds(values: number[]): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: max - min };
}

/** Returns a viewport that shows every position and stays within the range that MapKit accepts. */
export function computeMapRegion(positions: readonly Coordinates[]): MapRegion {
  if (positions.length === 0) {
    return WORLD_REGION;
  }
  const latitudes = getBounds(positions.map(({ lat }) => lat));
  const longitudes = getBounds(positions.map(({ lon }) => lon));
  const latitudeSpan = Math.max(latitudes.span * LATITUDE_PADDING_FACTOR, MIN_SPAN_DEG);
  const longitudeSpan = Math.max(longitudes.span * LONGITUDE_PADDING_FACTOR, MIN_SPAN_DEG);
  const latitudeDelta = Math.min(latitudeSpan, 2 * MAX_LATITUDE_DEG);
  return {
    latitude: Math.min(latitudes.center + latitudeDelta * NORTHWARD_OFFSET_FRACTION, MAX_LATITUDE_DEG),
    longitude: longitudes.center,
    latitudeDelta,
    longitudeDelta: Math.min(longitudeSpan, 359),
  };
}
