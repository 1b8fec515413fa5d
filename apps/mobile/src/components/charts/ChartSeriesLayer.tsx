import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';

import { listBarShapes } from './barGeometry';
import { getAxisFraction, getSeriesAxis, type ChartLayerProps, type ChartLayout } from './chartLayout';
import { groupEdgeRuns, listLineVertices, omitFlatVertices } from './lineGeometry';
import type { BarSeries, LineSeries } from './types';

/** Space above the plot area, so that a line at the axis maximum is not clipped. */
const TOP_MARGIN = 4;
/** LineChart draws one point higher than BarChart. */
const LINE_TOP_MARGIN = TOP_MARGIN - 1;

const SEGMENT_STYLES = { solid: {}, dashed: { strokeDashArray: [3, 5] }, gap: { color: 'transparent' } };

/** Props of a chart without axes whose values are pixels, so that all layers share one layout. */
function getPlotProps(layout: ChartLayout, height: number) {
  return {
    width: layout.plotRight - layout.plotLeft,
    height,
    maxValue: height,
    hideAxesAndRules: true,
    disableScroll: true,
    // The library runs its entry animations on the JavaScript thread even when they are not shown.
    animationDuration: 0,
    xAxisThickness: 0,
    yAxisThickness: 0,
    yAxisLabelWidth: 0,
    yAxisExtraHeight: TOP_MARGIN,
    initialSpacing: 0,
    endSpacing: 0,
  };
}

function SeriesLine({ series, data, layout }: ChartLayerProps & { series: LineSeries }): ReactNode {
  const { linePanel, plotLeft } = layout;
  const axis = getSeriesAxis(series, data);
  const vertices = omitFlatVertices(listLineVertices(series, data.xAxis));
  if (!axis || vertices.length < 2) return null;

  return (
    <View style={[styles.plot, { left: plotLeft, top: linePanel.top - LINE_TOP_MARGIN }]}>
      <LineChart
        {...getPlotProps(layout, linePanel.height)}
        data={vertices.map(({ x, y }) => ({
          x: layout.getPixelX(x) - plotLeft,
          value: getAxisFraction(y, axis) * linePanel.height,
          // Without a label, the library prints `x` under each point.
          labelComponent: () => null,
        }))}
        lineSegments={groupEdgeRuns(vertices).map(({ edgeStyle, ...range }) => ({
          ...range,
          ...SEGMENT_STYLES[edgeStyle],
        }))}
        xOffset={0}
        xScale={1}

        color={series.color}
        thickness={2.5}
        strokeLinecap="round"
        hideDataPoints
      />
    </View>
  );
}

function SeriesBars({ series, data, layout }: ChartLayerProps & { series: BarSeries }): ReactNode {
  const { barPanel, plotLeft } = layout;
  // BarChart positions each bar after the previous one, so an empty bar anchors the left edge.
  const bars = [{ left: plotLeft, width: 1, solidHeight: 0 }, ...listBarShapes(series, data.xAxis, layout)];

  return (
    <View style={[styles.plot, { left: plotLeft, top: barPanel.top - TOP_MARGIN }]}>
      <BarChart
        {...getPlotProps(layout, barPanel.height)}
        data={bars.map(({ left, width, solidHeight }, index) => ({
          value: solidHeight,
          barWidth: width,
          spacing: (bars[index + 1]?.left ?? layout.plotRight) - left - width,
        }))}

        spacing={0}
        frontColor={series.color}
        barBorderRadius={1}
        disablePress
      />
    </View>
  );
}

/** Memoised, because a drag across the chart renders its parent on every frame. */
export const ChartSeriesLayer = memo(function ChartSeriesLayer({ data, layout }: ChartLayerProps): ReactNode {
  return (
    <View style={styles.layer}>
      {data.bars && <SeriesBars series={data.bars} data={data} layout={layout} />}
      {data.lines?.map((series) => (
        <SeriesLine key={series.label} series={series} data={data} layout={layout} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  plot: { position: 'absolute', right: 0 },
});
