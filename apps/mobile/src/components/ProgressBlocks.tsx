import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, TONES, type Tone } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/spacing';

const BLOCK_COUNT = 20;

interface ProgressBlocksProps {
  percent: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBlocks({
  percent,
  accessibilityLabel,
  tone = 'low',
}: ProgressBlocksProps): ReactNode {
  const filledBlockCount = Math.round((percent / 100) * BLOCK_COUNT);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.row}
    >
      {Array.from({ length: BLOCK_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.block, index < filledBlockCount && { backgroundColor: TONES[tone].graphic }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xxs },
  block: { flex: 1, height: 10, borderRadius: RADIUS.bar, backgroundColor: COLORS.track },
});
