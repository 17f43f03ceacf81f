import { useEffect, useState } from 'react';
import { useAdapters } from './useAdapters';

const REFRESH_INTERVAL_MS = 30_000;

const getCurrentInstant = () => new Date().toISOString();

/** Returns the current ISO instant, refreshed twice a minute and when the app returns to the foreground. */
export function useNow() {
  const { appState } = useAdapters();
  const [now, setNow] = useState(getCurrentInstant);

  useEffect(() => {
    const refreshNow = () => setNow(getCurrentInstant());
    const intervalId = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refreshNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState]);

  return now;
}
