import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Dismisses the keyboard when an overlay appears, since the keyboard would cover it. */
export function useKeyboardDismissal(isOverlayVisible: boolean): void {
  useEffect(() => {
    if (isOverlayVisible) Keyboard.dismiss();
  }, [isOverlayVisible]);
}
