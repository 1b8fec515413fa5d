import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { SHADOWS } from '../../constants/layout';
import { RADIUS, SPACING } from '../../constants/spacing';
import { AppText } from '../AppText';
import { useLayoutSize } from '../useLayoutSize';
import type { ChartLayout } from './chartLayout';
import { LegendItem } from './ChartLegend';
import type { Readout } from './createReadout';

interface ChartReadoutProps {
  readout: Readout;
  layout: ChartLayout;
}

/** Shows the selected values beside the cursor, on the side that has more room. */
export function ChartReadout({ readout, layout }: ChartReadoutProps): ReactNode {
  const { width, onLayout } = useLayoutSize();
  const cursorX = layout.getPixelX(readout.x);
  const left =
    cursorX < layout.width / 2
      ? Math.min(cursorX + SPACING.md, layout.width - width)
      : Math.max(cursorX - SPACING.md - width, 0);

  return (
    <View
      onLayout={onLayout}
      style={[styles.readout, { opacity: width > 0 ? 1 : 0, transform: [{ translateX: left }] }]}
    >
      <AppText variant="captionStrong">{readout.title}</AppText>
      {readout.rows.map(({ label, color, text }) => (
        <View key={label} style={styles.row}>
          <LegendItem label={label} color={color} />
          <AppText variant="captionStrong">{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.raised,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
