import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollContent } from '../../components/ScrollContent';
import { useNow } from '../../formatting/useNow';
import { useRecord } from '../../storage/useRecord';
import { useIsOnline } from '../../sync/DataContext';
import { ScansCard } from '../scans/ScansCard';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { getPeriod } from './periods';
import { PeriodWeather } from './PeriodWeather';
import { RecentReadingsCard } from './RecentReadingsCard';
import { useUnitHours } from './useUnitHours';
import { WeatherSourceCard } from './WeatherSourceCard';

const SKELETON_HEIGHTS = [76, 48, 340];

export function DataTab({ unitId }: { unitId: string }): ReactNode {
  const now = useNow();
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh();
  const { data: unit } = useRecord('unit', unitId);
  const { start, end } = getPeriod('month', now);
  const hoursQuery = useUnitHours(unitId, { from: start, to: end });
  if (!hoursQuery.data) return <QueryFallback query={hoursQuery} skeletonHeights={SKELETON_HEIGHTS} />;

  // The running hour is shown only once it is measured: its forecast has not happened yet.
  const hours = hoursQuery.data.hours.filter(
    (hour) => hour.source === 'station' || Date.parse(hour.time) <= now.getTime(),
  );
  return (
    <ScrollContent hasActionButton pullToRefresh={pullToRefresh} testID="data-tab">
      {unit && <WeatherSourceCard unit={unit} now={now} />}
      {hours.length > 0 ? (
        <>
          <PeriodWeather hours={hours} now={now} />
          <RecentReadingsCard hours={hours} now={now} />
        </>
      ) : (
        <EmptyState
          sprite="rain"
          title="No weather yet"
          message={
            isOnline
              ? 'It appears as soon as the forecast service or a station reports for this unit.'
              : 'It arrives when you are back online.'
          }
          action={isOnline ? { label: 'Check again', onPress: pullToRefresh.onRefresh } : undefined}
        />
      )}
      <ScansCard unitId={unitId} />
    </ScrollContent>
  );
}
