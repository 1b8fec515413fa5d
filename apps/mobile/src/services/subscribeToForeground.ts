import { AppState } from 'react-native';

import type { Unsubscribe } from './Unsubscribe';

/** Calls `listener` each time the app returns to the foreground. */
export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}
