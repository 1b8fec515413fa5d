import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../constants/colors';
import { LAYOUT, SHADOWS } from '../constants/layout';
import { RADIUS, SPACING } from '../constants/spacing';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

const ROTATION_DURATION_MS = 180;

interface FloatingButtonProps {
  accessibilityLabel: string;
  /** Rotates the plus into a cross. */
  isExpanded?: boolean;
  onPress: () => void;
}

export function FloatingButton({ accessibilityLabel, isExpanded, onPress }: FloatingButtonProps): ReactNode {
  const insets = useSafeAreaInsets();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isExpanded ? '135deg' : '0deg', { duration: ROTATION_DURATION_MS }) }],
  }));

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={[styles.button, { bottom: insets.bottom + SPACING.gutter }]}
    >
      <LinearGradient
        colors={[COLORS.primaryLight, COLORS.primary]}
        start={{ x: 0.1, y: 0.1 }}
        end={{ x: 0.9, y: 0.9 }}
        style={styles.gradient}
      >
        <Animated.View style={rotationStyle}>
          <Glyph name="plus" size={32} color="onPrimary" />
        </Animated.View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    width: LAYOUT.actionButtonSize,
    height: LAYOUT.actionButtonSize,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
  gradient: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LAYOUT.actionButtonSize / 2,
  },
});
