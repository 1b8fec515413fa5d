import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES } from '../constants/colors';

export type DisplayLevel = 'low' | 'medium' | 'high' | 'unknown';

const FILLED_BAR_COUNTS: Record<DisplayLevel, number> = { unknown: 0, low: 1, medium: 2, high: 3 };
const BAR_HEIGHTS = [5, 9, 13];

interface LevelBarsProps {
  level: DisplayLevel;
  color?: string;
}

export function LevelBars({ level, color = TONES[level].text }: LevelBarsProps): ReactNode {
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: color, opacity: index < FILLED_BAR_COUNTS[level] ? 1 : 0.25 },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  bar: { width: 4, borderRadius: 1 },
});
