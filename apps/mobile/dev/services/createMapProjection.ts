import type { Coordinates } from '../../src/services/LocationService';
import type { MapRegion } from '../../src/services/map/computeMapRegion';

export interface Point {
  x: number;
  y: number;
}

interface MapProjection {
  projectCoordinates(coordinates: Coordinates): Point;
  unprojectPoint(point: Point): Coordinates;
}

/** Stretches `region` over a view of the given size. */
export function createMapProjection(region: MapRegion, width: number, height: number): MapProjection {
  return {
    projectCoordinates: ({ lat, lon }) => ({
      x: width * (0.5 + (lon - region.longitude) / region.longitudeDelta),
      y: height * (0.5 - (lat - region.latitude) / region.latitudeDelta),
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: region.latitude + (0.5 - y / height) * region.latitudeDelta,
      lon: region.longitude + (x / width - 0.5) * region.longitudeDelta,
    }),
  };
}
