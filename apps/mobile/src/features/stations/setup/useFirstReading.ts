import { useEffect } from 'react';

import { useRecord } from '../../../storage/useRecord';
import { useRequestSync } from '../../../sync/useRequestSync';
import type { Station, StationWarning } from '../types';

const POLL_INTERVAL_MS = 5000;

/** Syncs repeatedly until the station has a newer reading than it had in `initialStation`. */
export function useFirstReading(initialStation: Station): {
  hasArrived: boolean;
  warnings: StationWarning[];
} {
  const requestSync = useRequestSync();
  const station = useRecord('station', initialStation.id).data ?? initialStation;
  const hasArrived = (station.lastReadingAt ?? '') > (initialStation.lastReadingAt ?? '');

  useEffect(() => {
    if (hasArrived) return;
    const intervalId = setInterval(() => void requestSync(), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasArrived, requestSync]);

  return { hasArrived, warnings: station.warnings };
}
