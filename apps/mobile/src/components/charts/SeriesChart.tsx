import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { useLayoutSize } from '../useLayoutSize';
import { ChartBackground } from './ChartBackground';
import { computeChartLayout } from './chartLayout';
import { ChartLegend, type LegendEntry } from './ChartLegend';
import { ChartMarks } from './ChartMarks';
import { ChartReadout } from './ChartReadout';
import { ChartSeriesLayer } from './ChartSeriesLayer';
import { createReadout } from './createReadout';
import type { ChartData } from './types';
import { useChartSelection } from './useChartSelection';

const DEFAULT_PLOT_HEIGHT = 136;
const FORECAST_LEGEND_ENTRY: LegendEntry = { label: 'Forecast', color: COLORS.textSecondary, isDashed: true };

interface SeriesChartProps {
  data: ChartData;
  /** What a screen reader says in place of the chart: its subject and main figures. */
  summary: string;
  /** Height of the line panel, or of the bar panel in a chart without lines. */
  plotHeight?: number;
  hasLegend?: boolean;
}

function listLegendEntries({ lines = [], bars, lanes = [], hasLaneTitles }: ChartData): LegendEntry[] {
  const hasForecast = lines.some((line) => line.points.some((point) => point.isForecast));
  return [
    ...lines,
    ...(bars ? [bars] : []),
    ...(hasLaneTitles ? [] : lanes),
    ...(hasForecast ? [FORECAST_LEGEND_ENTRY] : []),
  ];
}

/** Draws lines, bars and interval lanes over one x axis, with a readout on touch. */
export function SeriesChart({
  data,
  summary,
  plotHeight = DEFAULT_PLOT_HEIGHT,
  hasLegend = true,
}: SeriesChartProps): ReactNode {
  const { width, onLayout } = useLayoutSize();
  const { gesture, selectedPixelX, isDragging } = useChartSelection();
  const layout = useMemo(() => computeChartLayout(data, width, plotHeight), [data, width, plotHeight]);
  const readout = selectedPixelX === null ? null : createReadout(data, layout.getDataX(selectedPixelX));

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height: layout.height }}>
        {width > 0 && (
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              aria-hidden
              // During a drag, the chart keeps the touch from the responders around it.
              onStartShouldSetResponder={() => true}
              onResponderTerminationRequest={() => !isDragging}
              style={styles.layers}
            >
              <ChartBackground data={data} layout={layout} />
              <ChartSeriesLayer data={data} layout={layout} />
              <ChartMarks data={data} layout={layout} selectedX={readout?.x} />
              {readout && <ChartReadout readout={readout} layout={layout} />}
            </View>
          </GestureDetector>
        )}
      </View>
      {hasLegend && <ChartLegend entries={listLegendEntries(data)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  layers: { pointerEvents: 'box-only' },
});
