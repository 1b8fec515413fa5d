import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { SectionHeader } from '../../components/SectionHeader';
import { formatPercent } from '../../formatting/numbers';
import { useFormatters } from '../../formatting/useFormatters';
import { StatGrid } from '../weather/StatGrid';
import { formatWetHours } from '../weather/weatherWording';
import type { Station } from './types';

export function LatestValues({ station, now }: { station: Station; now: Date }): ReactNode {
  const { formatDayTime, formatQuantity, formatRain } = useFormatters();
  if (!station.latestValues) return null;

  const { time, airTempC, relHumidityPct, dayRainMm, dayLeafWetnessMin } = station.latestValues;
  return (
    <>
      <SectionHeader title="Latest values" accessory={formatDayTime(time, now)} />
      <StatGrid
        stats={[
          {
            label: 'Temperature',
            sprite: 'temperature',
            value: airTempC === null ? null : formatQuantity('temperature', airTempC, 1),
          },
          {
            label: 'Humidity',
            sprite: 'humidity',
            value: relHumidityPct === null ? null : formatPercent(relHumidityPct),
          },
          {
            label: 'Rain',
            sprite: 'rain',
            value: dayRainMm === null ? null : formatRain(dayRainMm),
            detail: 'In its last 24 h',
          },
          {
            label: 'Wet leaves',
            sprite: 'leafWet',
            value: dayLeafWetnessMin === null ? null : formatWetHours(dayLeafWetnessMin / minutesInHour),
            detail: 'In its last 24 h',
          },
        ]}
      />
    </>
  );
}
