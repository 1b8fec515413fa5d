import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the size of the view that receives `onLayout`. Both dimensions are 0 before its first layout. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    setSize({ width, height });
  }, []);
  return { ...size, onLayout };
}
