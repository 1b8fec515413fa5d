import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { COLORS } from '../constants/colors';
import { LAYOUT, SHADOWS } from '../constants/layout';
import { RADIUS, SPACING } from '../constants/spacing';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useLayoutSize } from './useLayoutSize';

/** A narrower segment fits a label of eight characters only up to `MAX_NARROW_FONT_SCALE`. */
const MIN_WIDE_SEGMENT_WIDTH = 108;
const MAX_NARROW_FONT_SCALE = 1.1;

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Drawn in red after the label, unless it is 0. */
  count?: number;
}

interface SegmentedControlProps<Value> {
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
  /** Fractional index of a pager, which the indicator follows during a swipe. */
  position?: Animated.AnimatedInterpolation<number>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  position,
}: SegmentedControlProps<Value>): ReactNode {
  const { width, onLayout } = useLayoutSize();
  const segmentWidth = width / options.length;
  const maxFontScale =
    segmentWidth < MIN_WIDE_SEGMENT_WIDTH ? MAX_NARROW_FONT_SCALE : LAYOUT.maxCompactFontScale;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const translateX = position ? Animated.multiply(position, segmentWidth) : selectedIndex * segmentWidth;

  return (
    <View role="tablist" aria-label={accessibilityLabel} onLayout={onLayout} style={styles.track}>
      {width > 0 && selectedIndex >= 0 && (
        <Animated.View
          style={[styles.indicator, { width: segmentWidth - 2 * SPACING.xs, transform: [{ translateX }] }]}
        />
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-label={option.count ? `${option.label}, ${option.count}` : option.label}
          aria-selected={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <AppText
            variant="tab"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale}
            style={{ color: index === selectedIndex ? COLORS.primary : COLORS.primaryMuted }}
          >
            {option.label}
            {option.count ? <AppText variant="tab" color="high">{` ${option.count}`}</AppText> : null}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.tabs, backgroundColor: COLORS.track },
  indicator: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.indicator,
  },
  segment: {
    flex: 1,
    minHeight: LAYOUT.touchTarget + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
