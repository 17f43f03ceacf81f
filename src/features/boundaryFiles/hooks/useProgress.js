import { useRef, useState } from 'react';

const UPDATE_INTERVAL_MS = 100;

/** Tracks a long task on the UI thread. Awaiting `startProgress` or `reportProgress` lets the screen render. */
export function useProgress() {
  const [progressFraction, setProgressFraction] = useState(0);
  const lastUpdateMs = useRef(0);

  async function renderProgress(fraction) {
    setProgressFraction(fraction);
    await new Promise((resolve) => setTimeout(resolve));
    lastUpdateMs.current = Date.now();
  }

  async function reportProgress(fraction) {
    if (Date.now() - lastUpdateMs.current >= UPDATE_INTERVAL_MS) {
      await renderProgress(fraction);
    }
  }

  return { progressFraction, startProgress: () => renderProgress(0), reportProgress };
}
