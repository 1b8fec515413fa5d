import { addDays, subDays } from 'date-fns';
import { useMemo, type ReactNode } from 'react';

import type { Scan } from '../../api/types';
import { createTimeAxis, createValueAxis } from '../../components/charts/axes';
import { SeriesChart } from '../../components/charts/SeriesChart';
import type { ChartData } from '../../components/charts/types';
import { COLORS, TONES } from '../../constants/colors';
import type { Formatters } from '../../formatting/createFormatters';
import { getEpochMs } from '../../formatting/dates';
import { useFormatters } from '../../formatting/useFormatters';
import { useNow } from '../../formatting/useNow';
import { formatNdvi } from './formatIndices';

const MAX_SCAN_COUNT = 24;
const AXIS_MARGIN_DAYS = 2;

function createTrendChart(scans: readonly Scan[], formatters: Formatters, now: Date): ChartData {
  const ndviPoints = scans.map((scan) => ({ x: getEpochMs(scan.takenAt), y: scan.ndvi }));
  const baselinePoints = scans.map((scan) => ({ x: getEpochMs(scan.takenAt), y: scan.baselineNdvi }));
  const times = ndviPoints.map((point) => point.x);
  const start = subDays(Math.min(...times), AXIS_MARGIN_DAYS);
  const end = addDays(Math.max(...times), AXIS_MARGIN_DAYS);
  const values = [...ndviPoints, ...baselinePoints].map((point) => point.y);
  const lineOptions = { formatValue: formatNdvi, showsPoints: true };
  return {
    xAxis: createTimeAxis({ start, end, now, formatters }),
    leftAxis: createValueAxis(values, { formatTick: formatNdvi, minStep: 0.1 }),
    lines: [
      { ...lineOptions, label: 'NDVI', color: COLORS.primary, points: ndviPoints },
      { ...lineOptions, label: '30-day mean', color: TONES.info.graphic, points: baselinePoints },
    ],
  };
}

/** `scans` are ordered newest first. */
export function NdviTrendChart({ scans }: { scans: readonly Scan[] }): ReactNode {
  const formatters = useFormatters();
  const now = useNow();
  const chartedScans = useMemo(() => scans.slice(0, MAX_SCAN_COUNT).reverse(), [scans]);
  const chartData = useMemo(
    () => createTrendChart(chartedScans, formatters, now),
    [chartedScans, formatters, now],
  );
  const valueList = chartedScans.map((scan) => formatNdvi(scan.ndvi)).join(', ');
  return <SeriesChart data={chartData} summary={`NDVI of each scan, oldest first: ${valueList}`} />;
}
