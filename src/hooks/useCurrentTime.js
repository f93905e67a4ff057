import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the time in milliseconds, often enough for a text such as "2 min ago". */
export function useCurrentTime() {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}
