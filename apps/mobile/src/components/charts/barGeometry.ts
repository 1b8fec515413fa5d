import type { ChartLayout } from './chartLayout';
import type { Axis, BarSeries } from './types';

const BAR_WIDTH_FRACTION = 0.8;
const MIN_BAR_WIDTH = 1.5;
const MIN_BAR_HEIGHT = 2;

export interface BarShape {
  value: number;
  left: number;
  width: number;
  height: number;
}

/** Returns the pixel geometry of the positive values of `series` whose interval overlaps `xAxis`. */
export function listBarShapes(series: BarSeries, xAxis: Axis, layout: ChartLayout): BarShape[] {
  const points = series.points.flatMap(({ x, y }) =>
    y !== null && y > 0 && x > xAxis.min && x - series.intervalX < xAxis.max ? [{ x, y }] : [],
  );
  const scaleMax = Math.max(series.minScaleY, ...points.map(({ y }) => y));

  return points.map(({ x, y }) => {
    const intervalLeft = layout.getPixelX(x - series.intervalX);
    const intervalWidth = layout.getPixelX(x) - intervalLeft;
    const width = Math.max(intervalWidth * BAR_WIDTH_FRACTION, MIN_BAR_WIDTH);
    return {
      value: y,
      left: intervalLeft + Math.max(intervalWidth - width, 0) / 2,
      width,
      height: Math.max((y / scaleMax) * layout.barPanel.height, MIN_BAR_HEIGHT),
    };
  });
}
