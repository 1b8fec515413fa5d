import { useState } from 'react';

import type { Coordinates } from '../LocationService';
import type { MapPin, MapViewProps } from '../MapViewProps';
import { computeMapRegion, type MapRegion } from './computeMapRegion';

/** A form may round the coordinates before it passes them back. */
const ROUNDING_TOLERANCE_DEG = 0.0001;

interface MapViewportOptions extends Pick<MapViewProps, 'pickedCoordinates' | 'onPickCoordinates'> {
  pins?: readonly Pick<MapPin, 'coordinates'>[];
}

interface MapViewport {
  region: MapRegion;
  pickCoordinates: (coordinates: Coordinates) => void;
}

function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return Math.hypot(first.lat - second.lat, first.lon - second.lon) < ROUNDING_TOLERANCE_DEG;
}

/** The region follows the props, except that a position picked on the map itself does not move it. */
export function useMapViewport({
  pins = [],
  pickedCoordinates,
  onPickCoordinates,
}: MapViewportOptions): MapViewport {
  const [lastPick, setLastPick] = useState<{ coordinates: Coordinates; region: MapRegion } | null>(null);
  const region =
    lastPick && pickedCoordinates && isSamePosition(lastPick.coordinates, pickedCoordinates)
      ? lastPick.region
      : computeMapRegion(pickedCoordinates ? [pickedCoordinates] : pins.map((pin) => pin.coordinates));

  function pickCoordinates(coordinates: Coordinates): void {
    setLastPick({ coordinates, region });
    onPickCoordinates?.(coordinates);
  }

  return { region, pickCoordinates };
}
