import { useEffect, useMemo, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';

const LONG_PRESS_DURATION_MS = 220;
const MAX_TAP_DISTANCE = 8;
const SELECTION_TIMEOUT_MS = 5000;

interface ChartSelection {
  gesture: ComposedGesture;
  selectedPixelX: number | null;
  isDragging: boolean;
}

/**
 * Selects a horizontal position by a tap, or by a drag that follows a long press.
 *
 * An immediate drag activates neither gesture, so the enclosing pager and scroll view receive it.
 */
export function useChartSelection(): ChartSelection {
  const [selectedPixelX, setSelectedPixelX] = useState<number | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  // A new configuration object resets its handler, including the options set on the detector.
  const { tapConfig, dragConfig } = useMemo(() => {
    const selectPosition = ({ x }: { x: number }): void => setSelectedPixelX(x);
    return {
      tapConfig: { runOnJS: true, maxDistance: MAX_TAP_DISTANCE, onActivate: selectPosition },
      dragConfig: {
        runOnJS: true,
        activateAfterLongPress: LONG_PRESS_DURATION_MS,
        onActivate: (event: { x: number }) => {
          setIsDragging(true);
          selectPosition(event);
        },
        onUpdate: selectPosition,
        onFinalize: () => setIsDragging(false),
      },
    };
  }, []);
  const tapGesture = useTapGesture(tapConfig);
  const dragGesture = usePanGesture(dragConfig);

  useEffect(() => {
    if (selectedPixelX === null || isDragging) return undefined;
    const timeoutId = setTimeout(() => setSelectedPixelX(null), SELECTION_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [selectedPixelX, isDragging]);

  return { gesture: useCompetingGestures(dragGesture, tapGesture), selectedPixelX, isDragging };
}
