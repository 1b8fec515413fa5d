import { Fragment, memo, type ReactNode } from 'react';
import Svg, { G, Line, Rect, Text, type TextProps } from 'react-native-svg';

import { COLORS } from '../../constants/colors';
import { FONTS } from '../../constants/fonts';
import { RADIUS } from '../../constants/spacing';
import { listBarShapes } from './barGeometry';
import {
  AXIS_FONT_SIZE,
  AXIS_LABEL_GAP,
  positionLabel,
  selectXLabels,
  type ChartLayerProps,
} from './chartLayout';
import type { LaneSpan } from './types';

const BASELINE_OFFSET = 4;
const X_LABEL_OFFSET = 20;
const MIN_SPAN_WIDTH = 5;
const BAND_OPACITY = 0.7;
const FORECAST_OPACITY = 0.4;

function AxisLabel(props: TextProps): ReactNode {
  return (
    <Text
      fontFamily={FONTS.regular}
      fontSize={AXIS_FONT_SIZE}
      {...props}
      fill={props.fill ?? COLORS.textSecondary}
    />
  );
}

function LinePanel({ data: { leftAxis, rightAxis, bands }, layout }: ChartLayerProps): ReactNode {
  const { plotLeft, plotRight, getPixelY } = layout;
  if (!leftAxis) return null;
  return (
    <>
      {bands?.map(({ fromY, toY, color }) => (
        <Rect
          key={fromY}
          x={plotLeft}
          y={getPixelY(toY, leftAxis)}
          width={plotRight - plotLeft}
          height={getPixelY(fromY, leftAxis) - getPixelY(toY, leftAxis)}
          fill={color}
          opacity={BAND_OPACITY}
        />
      ))}
      {leftAxis.ticks.map(({ value, label }) => {
        const y = getPixelY(value, leftAxis);
        return (
          <Fragment key={value}>
            {!bands && (
              <Line x1={plotLeft} x2={plotRight} y1={y} y2={y} stroke={COLORS.border} strokeDasharray="3 4" />
            )}
            <AxisLabel
              x={plotLeft - AXIS_LABEL_GAP}
              y={y + BASELINE_OFFSET}
              textAnchor="end"
              fill={leftAxis.labelColor}
            >
              {label}
            </AxisLabel>
          </Fragment>
        );
      })}
      {rightAxis?.ticks.map(({ value, label }) => (
        <AxisLabel
          key={value}
          x={plotRight + AXIS_LABEL_GAP}
          y={getPixelY(value, rightAxis) + BASELINE_OFFSET}
          fill={rightAxis.labelColor}
        >
          {label}
        </AxisLabel>
      ))}
    </>
  );
}

/** The bars have no axis: the value of the tallest one gives their scale. */
function BarPanel({ data: { bars, xAxis }, layout }: ChartLayerProps): ReactNode {
  if (!bars) return null;
  const baselineY = layout.barPanel.top + layout.barPanel.height;
  const shapes = listBarShapes(bars, xAxis, layout);
  const [tallestBar] = [...shapes].sort((first, second) => second.value - first.value);
  const peakLabel =
    tallestBar &&
    positionLabel(
      bars.peakLabel ?? bars.formatValue(tallestBar.value),
      tallestBar.left + tallestBar.width / 2,
      layout,
    );
  return (
    <>
      <Line x1={layout.plotLeft} x2={layout.plotRight} y1={baselineY} y2={baselineY} stroke={COLORS.border} />
      <AxisLabel x={layout.plotLeft - AXIS_LABEL_GAP} y={baselineY} textAnchor="end">
        {bars.unitSymbol}
      </AxisLabel>
      {shapes
        .filter(({ height, solidHeight }) => height > solidHeight)
        .map(({ left, width, height }) => (
          <Rect
            key={left}
            x={left}
            y={baselineY - height}
            width={width}
            height={height}
            fill={bars.color}
            opacity={FORECAST_OPACITY}
          />
        ))}
      {peakLabel && (
        <AxisLabel
          x={Math.max(peakLabel.centerX, layout.plotLeft + peakLabel.width / 2)}
          y={baselineY - tallestBar.height - BASELINE_OFFSET}
          textAnchor="middle"
          fontFamily={FONTS.extraBold}
          fill={COLORS.rainText}
        >
          {peakLabel.label}
        </AxisLabel>
      )}
    </>
  );
}

function Lanes({ data: { lanes, hasLaneTitles, xAxis }, layout }: ChartLayerProps): ReactNode {
  const { plotLeft, plotRight, getPixelX } = layout;
  return lanes?.map(({ label, color, spans }, laneIndex) => {
    const { top, height } = layout.getLanePanel(laneIndex);
    const rowProps = { y: top, height, rx: RADIUS.bar };
    const visibleSpans = spans.filter(({ fromX, toX }) => toX > xAxis.min && fromX < xAxis.max);
    const renderSpan = ({ fromX, toX }: LaneSpan, spanIndex: number): ReactNode => (
      <Rect
        key={spanIndex}
        {...rowProps}
        x={getPixelX(fromX)}
        width={Math.max(getPixelX(toX) - getPixelX(fromX), MIN_SPAN_WIDTH)}
        fill={color}
      />
    );
    return (
      <Fragment key={label}>
        {hasLaneTitles && (
          <>
            <AxisLabel x={plotLeft} y={top - AXIS_LABEL_GAP} fontFamily={FONTS.extraBold}>
              {label}
            </AxisLabel>
            <Rect
              {...rowProps}
              x={plotLeft}
              width={plotRight - plotLeft}
              fill={COLORS.track}
              opacity={BAND_OPACITY}
            />
          </>
        )}
        {/* The opacity is on the group, so that overlapping forecast spans stay pale. */}
        <G opacity={FORECAST_OPACITY}>{visibleSpans.filter((span) => span.isForecast).map(renderSpan)}</G>
        {visibleSpans.filter((span) => !span.isForecast).map(renderSpan)}
      </Fragment>
    );
  });
}

/** Draws everything behind the series: bands, grid, forecast bars, lanes and axis labels. */
export const ChartBackground = memo(function ChartBackground({ data, layout }: ChartLayerProps): ReactNode {
  return (
    <Svg width={layout.width} height={layout.height}>
      <LinePanel data={data} layout={layout} />
      <BarPanel data={data} layout={layout} />
      <Lanes data={data} layout={layout} />
      {selectXLabels(data.xAxis, layout).map(({ label, centerX }) => (
        <AxisLabel key={centerX} x={centerX} y={layout.plotBottom + X_LABEL_OFFSET} textAnchor="middle">
          {label}
        </AxisLabel>
      ))}
    </Svg>
  );
});
