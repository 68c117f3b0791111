import { useEffect, useReducer } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Returns the seconds until `deadlineMs`. It reads the clock, so time in the background counts. */
export function useCountdown(deadlineMs: number): number {
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(rerender, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [deadlineMs, isRunning]);

  return remainingSeconds;
}
