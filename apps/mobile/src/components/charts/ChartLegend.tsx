import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { RADIUS, SPACING } from '../../constants/spacing';
import { AppText } from '../AppText';

const DASHED_SWATCH_WIDTH = 15;

export interface LegendEntry {
  label: string;
  color: string;
  isDashed?: boolean;
}

export function LegendItem({ label, color, isDashed = false }: LegendEntry): ReactNode {
  return (
    <View style={styles.item}>
      {isDashed ? (
        <Svg width={DASHED_SWATCH_WIDTH} height={2}>
          <Line x2={DASHED_SWATCH_WIDTH} y1={1} y2={1} stroke={color} strokeWidth={2} strokeDasharray="3 3" />
        </Svg>
      ) : (
        <View style={[styles.swatch, { backgroundColor: color }]} />
      )}
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, color, isDashed }) => (
        <LegendItem key={label} label={label} color={color} isDashed={isDashed} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xxs,
  },
  item: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.bar },
  label: { flexShrink: 1 },
});
