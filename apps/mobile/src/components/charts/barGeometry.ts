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
  /** The part of `height` that is not forecast. */
  solidHeight: number;
}

/** Returns the pixel geometry of the positive values of `series` whose interval overlaps `xAxis`. */
export function listBarShapes(series: BarSeries, xAxis: Axis, layout: ChartLayout): BarShape[] {
  const points = series.points
    .map(({ x, y, forecastY = 0 }) => ({ x, solidY: y ?? 0, totalY: (y ?? 0) + forecastY }))
    .filter(({ x, totalY }) => totalY > 0 && x > xAxis.min && x - series.intervalX < xAxis.max);
  const scaleMax = Math.max(series.minScaleY, ...points.map(({ totalY }) => totalY));
  const getHeight = (y: number): number =>
    y > 0 ? Math.max((y / scaleMax) * layout.barPanel.height, MIN_BAR_HEIGHT) : 0;

  return points.map(({ x, solidY, totalY }) => {
    const intervalLeft = layout.getPixelX(x - series.intervalX);
    const intervalWidth = layout.getPixelX(x) - intervalLeft;
    const width = Math.max(intervalWidth * BAR_WIDTH_FRACTION, MIN_BAR_WIDTH);
    return {
      value: totalY,
      left: intervalLeft + Math.max(intervalWidth - width, 0) / 2,
      width,
      height: getHeight(totalY),
      solidHeight: getHeight(solidY),
    };
  });
}
