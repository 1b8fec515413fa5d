import type { Axis, ChartData, LineSeries, XAxis } from './types';

export const AXIS_FONT_SIZE = 12;
export const AXIS_LABEL_GAP = 6;

/** Upper bound of the mean character width of an axis label. */
const CHARACTER_WIDTH = 7;
const TOP_PADDING = 8;
const BAR_PANEL_HEIGHT = 48;
const BAR_PANEL_GAP = 20;
const X_LABEL_ROW_HEIGHT = 26;
const COMPACT_LANE = { gap: 4, height: 7 };
const TITLED_LANE = { gap: 28, height: 16 };

interface Panel {
  top: number;
  height: number;
}

export interface ChartLayout {
  width: number;
  height: number;
  plotLeft: number;
  plotRight: number;
  plotTop: number;
  plotBottom: number;
  linePanel: Panel;
  barPanel: Panel;
  getLanePanel: (laneIndex: number) => Panel;
  getPixelX: (x: number) => number;
  getDataX: (pixelX: number) => number;
  getPixelY: (y: number, axis: Axis) => number;
}

export interface ChartLayerProps {
  data: ChartData;
  layout: ChartLayout;
}

export function getSeriesAxis(series: LineSeries, data: ChartData): Axis | undefined {
  return series.axis === 'right' ? data.rightAxis : data.leftAxis;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the position of `value` on `axis`, from 0 to 1. */
export function getAxisFraction(value: number, { min, max }: Axis): number {
  return max > min ? clampValue((value - min) / (max - min), 0, 1) : 0;
}

function estimateLabelWidth(label: string): number {
  return label.length * CHARACTER_WIDTH + (label.includes('%') ? CHARACTER_WIDTH : 0);
}

function getAxisGutterWidth(axis: Axis | undefined, extraLabel = ''): number {
  const labels = [extraLabel, ...(axis?.ticks.map((tick) => tick.label) ?? [])];
  return Math.max(...labels.map(estimateLabelWidth)) + AXIS_LABEL_GAP + 2;
}

/** Stacks the line panel, the bar panel and the lanes over one x axis. */
export function computeChartLayout(data: ChartData, width: number, linePanelHeight: number): ChartLayout {
  const { xAxis, leftAxis, rightAxis, bars, lanes = [] } = data;
  // The letters of a unit symbol are wider than digits, so one more character is reserved.
  const plotLeft = getAxisGutterWidth(leftAxis, bars && ` ${bars.unitSymbol}`);
  const plotRight = width - getAxisGutterWidth(rightAxis);
  const plotWidth = plotRight - plotLeft;
  const linePanel = { top: TOP_PADDING, height: leftAxis ? linePanelHeight : 0 };
  const lineBottom = linePanel.top + linePanel.height;
  const barPanel = bars
    ? { top: lineBottom + BAR_PANEL_GAP, height: leftAxis ? BAR_PANEL_HEIGHT : linePanelHeight }
    : { top: lineBottom, height: 0 };
  const barBottom = barPanel.top + barPanel.height;
  const lane = data.hasLaneTitles ? TITLED_LANE : COMPACT_LANE;
  const plotBottom = barBottom + lanes.length * (lane.gap + lane.height);

  return {
    width,
    height: plotBottom + X_LABEL_ROW_HEIGHT,
    plotLeft,
    plotRight,
    plotTop: TOP_PADDING,
    plotBottom,
    linePanel,
    barPanel,
    getLanePanel: (laneIndex) => ({
      top: barBottom + lane.gap + laneIndex * (lane.gap + lane.height),
      height: lane.height,
    }),
    getPixelX: (x) => plotLeft + getAxisFraction(x, xAxis) * plotWidth,
    getDataX: (pixelX) =>
      xAxis.min + clampValue((pixelX - plotLeft) / plotWidth, 0, 1) * (xAxis.max - xAxis.min),
    getPixelY: (y, axis) => lineBottom - getAxisFraction(y, axis) * linePanel.height,
  };
}

export interface PositionedLabel {
  label: string;
  centerX: number;
  width: number;
}

/** Centres `label` on `pixelX`, shifted as far as needed to stay inside the chart. */
export function positionLabel(label: string, pixelX: number, layout: ChartLayout): PositionedLabel {
  const width = estimateLabelWidth(label) + AXIS_LABEL_GAP;
  return { label, width, centerX: clampValue(pixelX, width / 2, layout.width - width / 2) };
}

/** Returns the x labels that fit without overlap. "Now" has priority, then earlier ticks. */
export function selectXLabels({ ticks, nowX }: XAxis, layout: ChartLayout): PositionedLabel[] {
  const candidates = nowX === undefined ? ticks : [{ value: nowX, label: 'Now' }, ...ticks];
  const selectedLabels: PositionedLabel[] = [];
  for (const tick of candidates) {
    const candidate = positionLabel(tick.label, layout.getPixelX(tick.value), layout);
    const hasOverlap = selectedLabels.some(
      (other) => Math.abs(other.centerX - candidate.centerX) < (other.width + candidate.width) / 2 + 2,
    );
    if (!hasOverlap) selectedLabels.push(candidate);
  }
  return selectedLabels;
}
