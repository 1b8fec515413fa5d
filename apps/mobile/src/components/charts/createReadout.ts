import type { BarPoint, ChartData, ChartLane, ChartPoint, ChartSeries } from './types';

export interface ReadoutRow {
  label: string;
  color: string;
  text: string;
}

export interface Readout {
  x: number;
  title: string;
  rows: ReadoutRow[];
}

function findNearestPoint(points: readonly ChartPoint[], x: number): ChartPoint | undefined {
  return points.reduce<ChartPoint | undefined>(
    (nearest, point) => (nearest && Math.abs(nearest.x - x) <= Math.abs(point.x - x) ? nearest : point),
    undefined,
  );
}

function createSeriesRow(
  { label, color, formatValue }: ChartSeries,
  point: ChartPoint | undefined,
): ReadoutRow {
  return { label, color, text: point?.y == null ? 'No data' : formatValue(point.y) };
}

function createBarRows(series: ChartSeries, bar: BarPoint | undefined): ReadoutRow[] {
  const row = createSeriesRow(series, bar);
  if (bar?.forecastY === undefined) return [row];
  const forecastRow = { ...row, label: `${series.label} forecast`, text: series.formatValue(bar.forecastY) };
  return bar.y === null ? [forecastRow] : [row, forecastRow];
}

function createLaneRows({ label, color, spans }: ChartLane, fromX: number, toX: number): ReadoutRow[] {
  const span = spans.find((candidate) => candidate.fromX <= toX && candidate.toX > fromX);
  return span ? [{ label, color, text: span.description ?? '' }] : [];
}

/**
 * Returns the values at `touchedX`: those of the nearest line point, or, in a chart without
 * lines, those of the bar interval that contains it.
 */
export function createReadout({ xAxis, lines = [], bars, lanes = [] }: ChartData, touchedX: number): Readout {
  const visiblePoints = lines
    .flatMap((line) => line.points)
    .filter(({ x }) => x >= xAxis.min && x <= xAxis.max);
  const nearestPoint = findNearestPoint(visiblePoints, touchedX);
  const x = nearestPoint?.x ?? touchedX;
  const bar = bars?.points.find((point) => x > point.x - bars.intervalX && x <= point.x);
  const [laneFromX, laneToX] = bars && bar && !nearestPoint ? [bar.x - bars.intervalX, bar.x - 1] : [x, x];

  return {
    x,
    title: xAxis.formatValue(x) + (nearestPoint?.isForecast ? ' (forecast)' : ''),
    rows: [
      ...lines.map((line) =>
        createSeriesRow(
          line,
          line.points.find((point) => point.x === x),
        ),
      ),
      ...(bars ? createBarRows(bars, bar) : []),
      ...lanes.flatMap((lane) => createLaneRows(lane, laneFromX, laneToX)),
    ],
  };
}
