import type { ReactNode } from 'react';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { sortByName } from '../../formatting/sorting';
import { formatList, joinSentences } from '../../formatting/text';
import { useNow } from '../../formatting/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { useRecords } from '../../storage/useRecords';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { OfflineBanner } from '../sync/OfflineBanner';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { listStationUnits } from './listStationUnits';
import { StationCard } from './StationCard';
import type { Station } from './types';

const SKELETON_HEIGHTS = [108, 108];

export function StationsScreen({ route, navigation }: ScreenProps<'Stations'>): ReactNode {
  const { farmId } = route.params;
  const now = useNow();
  const pullToRefresh = usePullToRefresh();
  const { canManageDataSources, isLoading } = useFarmPermissions(farmId);
  const stationsQuery = useRecords('station', { farmId });
  const { data: units = [] } = useRecords('unit', { farmId });
  if (!stationsQuery.data) {
    return (
      <Screen title="Stations">
        <QueryFallback query={stationsQuery} skeletonHeights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }

  const stations = sortByName(stationsQuery.data);
  const linkAction = canManageDataSources
    ? { label: 'Link station', onPress: () => navigation.navigate('StationLink', { farmId }) }
    : undefined;

  function describeUnits(station: Station): string {
    const names = listStationUnits(station, units).map((unit) => unit.name);
    return names.length > 0 ? `Serves ${formatList(names)}` : 'No unit uses it';
  }

  return (
    <Screen title="Stations" footer={stations.length > 0 && linkAction && <AppButton {...linkAction} />}>
      <ScrollContent pullToRefresh={pullToRefresh}>
        <OfflineBanner />
        {stations.map((station) => (
          <StationCard key={station.id} station={station} now={now} caption={describeUnits(station)} />
        ))}
        {stations.length > 0 && !canManageDataSources && !isLoading && (
          <Notice
            tone="unknown"
            glyph="lock-outline"
            message="Only an owner or a technician can link a station."
          />
        )}
        {stations.length === 0 && (
          <EmptyState
            sprite="station"
            title="No stations yet"
            message={joinSentences([
              'A station replaces the forecast with what really happens in your vines.',
              !canManageDataSources && 'An owner or a technician can link one.',
            ])}
            action={linkAction}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
