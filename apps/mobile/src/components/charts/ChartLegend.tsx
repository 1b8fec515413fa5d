import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { AppText } from '../AppText';

export interface LegendEntry {
  label: string;
  color: string;
}

export function LegendItem({ label, color }: LegendEntry): ReactNode {
  return (
    <View style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, color }) => (
        <LegendItem key={label} label={label} color={color} />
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
