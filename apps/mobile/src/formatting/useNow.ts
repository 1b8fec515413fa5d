import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current time, refreshed every minute and when the app enters the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshNow = (): void => {
      setNow(new Date());
    };
    const intervalId = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshNow();
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return now;
}
