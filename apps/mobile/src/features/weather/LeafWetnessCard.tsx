import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { type ReactNode, useMemo } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createTimeAxis } from '../../components/charts/axes';
import { SeriesChart } from '../../components/charts/SeriesChart';
import type { ChartData } from '../../components/charts/types';
import { TONES } from '../../constants/colors';
import type { Formatters } from '../../formatting/createFormatters';
import { useFormatters } from '../../formatting/useFormatters';
import type { UnitHour } from '../../storage/weatherHours';
import type { Period } from './periods';
import { groupWeatherIntervals, type WeatherStatistics } from './weatherStatistics';
import { formatWetHours } from './weatherWording';

const MIN_DAILY_SCALE_HOURS = 12;

interface LeafWetnessCardProps {
  hours: readonly UnitHour[];
  statistics: WeatherStatistics;
  period: Period;
  now: Date;
}

function createWetnessChartData(
  hours: readonly UnitHour[],
  period: Period,
  now: Date,
  formatters: Formatters,
): ChartData {
  const isHourly = period.name === 'day';
  const xAxis = createTimeAxis({
    start: period.start,
    end: isHourly ? period.end : period.dayEnd,
    now,
    formatters,
  });
  const intervals = groupWeatherIntervals(hours, isHourly ? 'hour' : 'day');
  return {
    xAxis: isHourly
      ? xAxis
      : { ...xAxis, formatValue: (dayEndMs) => formatters.formatDay(dayEndMs - 1, now) },
    bars: {
      label: 'Wet leaves',
      color: TONES.info.graphic,
      points: intervals.map(({ time, wetHours }) => ({ x: time, y: wetHours })),
      intervalX: isHourly ? millisecondsInHour : millisecondsInDay,
      unitSymbol: 'h',
      minScaleY: isHourly ? 1 : MIN_DAILY_SCALE_HOURS,
      formatValue: formatWetHours,
    },
  };
}

export function LeafWetnessCard({ hours, statistics, period, now }: LeafWetnessCardProps): ReactNode {
  const formatters = useFormatters();
  const data = useMemo(
    () => createWetnessChartData(hours, period, now, formatters),
    [hours, period, now, formatters],
  );
  const summary = `Leaf wetness chart. Wet for ${formatWetHours(statistics.wetHours?.sum ?? 0)} in all.`;
  return (
    <Card title="Leaf wetness" accessory={period.name === 'day' ? 'Each hour' : 'Each day'}>
      <SeriesChart data={data} summary={summary} hasLegend={false} />
      <AppText variant="caption">
        Downy mildew needs wet leaves to infect.
        {statistics.wetnessSensorHourCount < statistics.hourCount &&
          ' Without a leaf sensor, rain or very humid air counts as wet.'}
      </AppText>
    </Card>
  );
}
