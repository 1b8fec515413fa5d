import { type ReactNode, useMemo, useState } from 'react';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { WeatherChart } from '../../components/charts/WeatherChart';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { HOURS_PER_DAY } from '../../formatting/dates';
import { useFormatters } from '../../formatting/useFormatters';
import type { UnitHour } from '../../storage/weatherHours';
import { ForecastAttribution } from '../risk/ForecastAttribution';
import { LeafWetnessCard } from './LeafWetnessCard';
import {
  countMissingHours,
  getPeriod,
  type Period,
  PERIOD_OPTIONS,
  type PeriodName,
  PERIODS,
} from './periods';
import { StatGrid } from './StatGrid';
import { computeWeatherStatistics, groupWeatherIntervals } from './weatherStatistics';
import { describeSources, listPeriodStats, summarizePeriod } from './weatherWording';

interface PeriodWeatherProps {
  hours: readonly UnitHour[];
  now: Date;
}

function PeriodCards({ hours, period, now }: PeriodWeatherProps & { period: Period }): ReactNode {
  const formatters = useFormatters();
  const isDaily = period.name === 'month';
  const samples = useMemo(() => groupWeatherIntervals(hours, isDaily ? 'day' : 'hour'), [hours, isDaily]);
  const statistics = computeWeatherStatistics(hours);
  const usesForecast = hours.some((hour) => hour.source === 'forecast' || hour.rainSource === 'forecast');
  const resolutionLabel = isDaily ? 'Daily means' : 'Each hour';
  return (
    <>
      <Card
        title={PERIODS[period.name].title}
        accessory={
          statistics.stationHourCount === 0 ? <Badge label="forecast" tone="info" /> : resolutionLabel
        }
      >
        <ListRow {...summarizePeriod(statistics, countMissingHours(period, hours, now), formatters)} />
        <WeatherChart
          samples={samples}
          start={period.start}
          end={isDaily ? period.dayEnd : period.end}
          now={now}
          intervalHours={isDaily ? HOURS_PER_DAY : 1}
        />
        <AppText variant="caption" align="center">
          {describeSources(hours)}
        </AppText>
        {usesForecast && <ForecastAttribution fetchedAt={null} now={now} />}
      </Card>
      <StatGrid stats={listPeriodStats(statistics, formatters)} />
      <LeafWetnessCard hours={hours} statistics={statistics} period={period} now={now} />
    </>
  );
}

/** The period switch, and the charts and statistics of the chosen period. */
export function PeriodWeather({ hours, now }: PeriodWeatherProps): ReactNode {
  const [periodName, setPeriodName] = useState<PeriodName>('day');
  const period = useMemo(() => getPeriod(periodName, now), [periodName, now]);
  const periodHours = useMemo(
    () => hours.filter((hour) => Date.parse(hour.time) > period.start.getTime()),
    [hours, period],
  );
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Period"
        options={PERIOD_OPTIONS}
        value={periodName}
        onChange={setPeriodName}
      />
      {periodHours.length > 0 ? (
        <PeriodCards key={periodName} hours={periodHours} period={period} now={now} />
      ) : (
        <Card title={PERIODS[periodName].title}>
          <AppText color="secondary">This phone has no weather for this period. Pull down to update.</AppText>
        </Card>
      )}
    </>
  );
}
