import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutSize } from '../../../components/useLayoutSize';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;
const MAX_TAP_DISTANCE = 16;

/** Limits an offset so that the scaled content still covers a viewport of `size`. */
function clampOffset(offset: number, size: number, scale: number): number {
  'worklet';
  const maxOffset = (size * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

interface ZoomableViewProps {
  /** Reports a horizontal swipe at the original size: 1 towards the next item, -1 towards the previous. */
  onSwipe: (direction: number) => void;
  children: ReactNode;
}

/** Zooms its content with a pinch or a double tap, and pans it while zoomed. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactNode {
  const { width, height, onLayout } = useLayoutSize();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isSwipe = useSharedValue(false);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      isSwipe.set(false);
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onBegin: () => isSwipe.set(scale.get() === 1),
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
    onDeactivate: ({ translationX }) => {
      if (isSwipe.get() && Math.abs(translationX) > MIN_SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const isZoomed = scale.get() > 1;
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      if (isZoomed) return;
      offsetX.set(withTiming((width / 2 - x) * (DOUBLE_TAP_SCALE - 1)));
      offsetY.set(withTiming((height / 2 - y) * (DOUBLE_TAP_SCALE - 1)));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
