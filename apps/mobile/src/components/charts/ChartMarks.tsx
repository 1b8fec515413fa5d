import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { COLORS } from '../../constants/colors';
import { getSeriesAxis, type ChartLayerProps } from './chartLayout';
import { isVertexIsolated, listLineVertices } from './lineGeometry';
import type { LineSeries } from './types';

const POINT_RADIUS = 3.5;
const HIGHLIGHTED_POINT_RADIUS = 5.5;

interface ChartMarksProps extends ChartLayerProps {
  selectedX: number | undefined;
}

function SeriesMarkers({
  series,
  data,
  layout,
  selectedX,
}: ChartMarksProps & { series: LineSeries }): ReactNode {
  const axis = getSeriesAxis(series, data);
  if (!axis) return null;
  return listLineVertices(series, data.xAxis).map(({ x, y }, index, vertices) => {
    const isHighlighted = x === selectedX || x === series.highlightedX;
    if (!isHighlighted && !series.showsPoints && !isVertexIsolated(vertices, index)) return null;
    return (
      <Circle
        key={index}
        cx={layout.getPixelX(x)}
        cy={layout.getPixelY(y, axis)}
        r={isHighlighted ? HIGHLIGHTED_POINT_RADIUS : POINT_RADIUS}
        fill={series.color}
        stroke={COLORS.surface}
        strokeWidth={isHighlighted ? 2 : 1}
      />
    );
  });
}

/** Draws everything in front of the series: the "Now" mark, the cursor and point markers. */
export function ChartMarks({ data, layout, selectedX }: ChartMarksProps): ReactNode {
  const getVerticalLineProps = (x: number) => ({
    x1: layout.getPixelX(x),
    x2: layout.getPixelX(x),
    y1: layout.plotTop,
    y2: layout.plotBottom,
  });
  return (
    <Svg width={layout.width} height={layout.height} style={styles.overlay}>
      {data.xAxis.nowX !== undefined && (
        <Line {...getVerticalLineProps(data.xAxis.nowX)} stroke={COLORS.textSecondary} />
      )}
      {selectedX !== undefined && (
        <Line {...getVerticalLineProps(selectedX)} stroke={COLORS.text} strokeDasharray="2 3" />
      )}
      {data.lines?.map((series) => (
        <SeriesMarkers key={series.label} series={series} data={data} layout={layout} selectedX={selectedX} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0 },
});
