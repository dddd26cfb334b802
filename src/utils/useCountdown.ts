import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 100;

/** Returns the milliseconds left until `deadlineMs`, a time on the monotonic clock. */
export function useCountdown(deadlineMs: number): number {
  const [, setTickTimeMs] = useState(0);
  const remainingMs = Math.max(deadlineMs - performance.now(), 0);
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setTickTimeMs(performance.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingMs;
}
