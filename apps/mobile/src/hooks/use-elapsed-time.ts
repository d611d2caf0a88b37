import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 5000;

/** The time since `startTime`, kept current while the component is mounted. */
export function useElapsedTimeMs(startTime: string): number {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTimeMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return currentTimeMs - Date.parse(startTime);
}
