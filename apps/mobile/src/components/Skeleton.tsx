import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { COLORS } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/spacing';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  /** Height of each card that is loading. */
  heights?: readonly number[];
}

export function Skeleton({ heights = [160, 88, 88] }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View accessible aria-busy aria-label="Loading" style={[styles.column, pulseStyle]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]}>
          <View style={[styles.line, { width: '45%' }]} />
          <View style={[styles.line, { width: '75%' }]} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  card: {
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    overflow: 'hidden',
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.track,
  },
  line: { height: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: COLORS.border },
});
