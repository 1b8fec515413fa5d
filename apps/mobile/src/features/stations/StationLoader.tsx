import type { ReactNode } from 'react';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useRecord } from '../../storage/useRecord';
import type { Station } from './types';

interface StationLoaderProps {
  stationId: string;
  title: string;
  children: (station: Station) => ReactNode;
}

/** Renders a station's screen once its record is read, and the loading or deleted state otherwise. */
export function StationLoader({ stationId, title, children }: StationLoaderProps): ReactNode {
  const stationQuery = useRecord('station', stationId);
  if (stationQuery.data) return children(stationQuery.data);
  return (
    <Screen title={title}>
      <QueryFallback query={stationQuery} subject="station" />
    </Screen>
  );
}
