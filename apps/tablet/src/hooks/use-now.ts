import { useEffect, useState } from 'react';

/** The time in epoch milliseconds, renewed every `intervalMs`. Null stops the clock. */
export function useNow(intervalMs: number | null = 60_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (intervalMs === null) return;
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
