import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns a timestamp that updates every minute, for relative dates that stay on screen. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return currentTime;
}
