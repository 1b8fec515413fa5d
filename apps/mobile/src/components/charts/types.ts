export interface ChartPoint {
  /** Epoch milliseconds on a time axis. Points are in ascending order of `x`. */
  x: number;
  /** In the unit of the series' axis. Null is a missing value, drawn as a gap. */
  y: number | null;
  /** The line that leads to this point is dashed. */
  isForecast?: boolean;
}

export interface AxisTick {
  value: number;
  label: string;
}

export interface Axis {
  min: number;
  max: number;
  ticks: readonly AxisTick[];
  labelColor?: string;
}

export interface XAxis extends Axis {
  /** Formats the title of the readout. */
  formatValue: (x: number) => string;
  /** Position of the "Now" mark. */
  nowX?: number;
}

export interface ChartSeries {
  label: string;
  color: string;
  points: readonly ChartPoint[];
  /** Formats a `y` value, with its unit, for the readout. */
  formatValue: (y: number) => string;
}

export interface LineSeries extends ChartSeries {
  axis?: 'left' | 'right';
  /** Neighbouring points further apart than this are not connected. */
  maxGapX?: number;
  /** The point at this position has a large marker. */
  highlightedX?: number;
  /** Marks every point, for a sparse series. */
  showsPoints?: boolean;
}

export interface BarPoint extends ChartPoint {
  /** An expected amount, drawn pale on top of `y`. */
  forecastY?: number;
}

export interface BarSeries extends ChartSeries {
  points: readonly BarPoint[];
  /** Each bar covers the interval from `x - intervalX` to `x`. */
  intervalX: number;
  unitSymbol: string;
  /** The scale reaches at least this value, so that a trace amount does not fill the panel. */
  minScaleY: number;
  /** Replaces the value above the tallest bar. */
  peakLabel?: string;
}

/** A coloured range of the left axis, behind the lines. */
export interface ChartBand {
  fromY: number;
  toY: number;
  color: string;
}

export interface LaneSpan {
  fromX: number;
  toX: number;
  /** Shown in the readout. */
  description?: string;
  isForecast?: boolean;
}

/** A row of intervals under the plot. */
export interface ChartLane {
  label: string;
  color: string;
  spans: readonly LaneSpan[];
}

export interface ChartData {
  xAxis: XAxis;
  leftAxis?: Axis;
  /** Needs as many ticks as `leftAxis`, because the two share their grid lines. */
  rightAxis?: Axis;
  lines?: readonly LineSeries[];
  bands?: readonly ChartBand[];
  bars?: BarSeries;
  lanes?: readonly ChartLane[];
  /** Draws tall lanes, each under its label, instead of listing them in the legend. */
  hasLaneTitles?: boolean;
}
