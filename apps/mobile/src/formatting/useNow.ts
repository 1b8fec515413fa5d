import { useEffect, useState } from 'react';

import { subscribeToForeground } from '../services/subscribeToForeground';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current time, refreshed every minute and when the app enters the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshNow = (): void => {
      setNow(new Date());
    };
    const intervalId = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(refreshNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, []);

  return now;
}
