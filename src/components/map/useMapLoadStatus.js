import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';

export const LOAD_TIMEOUT_MS = 15_000;

/**
 * Google Maps reports no tile errors, so `status` goes from "loading" to "failed" on a timeout, and to "loaded"
 * whenever `markLoaded` is called. A retry increments `attempt`, which is the MapView's key.
 */
export function useMapLoadStatus() {
  const { network } = useAdapters();
  const [status, setStatus] = useState('loading');
  const [attempt, setAttempt] = useState(0);
  const [isOnline, setIsOnline] = useState(true);
  const markLoaded = useCallback(() => setStatus('loaded'), []);

  function retryLoad() {
    setStatus('loading');
    setAttempt(attempt + 1);
  }

  const handleNetworkChange = useEffectEvent((isNowOnline) => {
    if (isNowOnline && !isOnline && status === 'failed') {
      retryLoad();
    }
    setIsOnline(isNowOnline);
  });

  useEffect(() => network.subscribe((isNowOnline) => handleNetworkChange(isNowOnline)), [network]);

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timeoutId = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  return { status, attempt, isOnline, markLoaded, retryLoad };
}
