import { addHours, startOfHour } from 'date-fns';
import { useMemo, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { WeatherChart } from '../../components/charts/WeatherChart';
import { Skeleton } from '../../components/Skeleton';
import { useUnitHours } from '../weather/useUnitHours';
import { ForecastAttribution } from './ForecastAttribution';

const FORECAST_HOURS = 48;

export function ForecastCard({ unitId, now }: { unitId: string; now: Date }): ReactNode {
  const range = useMemo(() => ({ from: startOfHour(now), to: addHours(now, FORECAST_HOURS) }), [now]);
  const { data, isPending } = useUnitHours(unitId, range);
  const hasHours = data !== undefined && data.hours.length > 1;

  return (
    <Card title="Next 48 hours" accessory={<Badge label="forecast" tone="info" />}>
      {isPending && <Skeleton heights={[232]} />}
      {hasHours && (
        <>
          <WeatherChart samples={data.hours} start={range.from} end={range.to} now={now} />
          <ForecastAttribution fetchedAt={data.forecastFetchedAt} now={now} />
        </>
      )}
      {!isPending && !hasHours && (
        <AppText color="secondary">
          There is no forecast for this unit right now. Pull down to try again.
        </AppText>
      )}
    </Card>
  );
}
