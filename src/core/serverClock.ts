interface ClockSample {
  serverTimeMs: number;
  monotonicTimeMs: number;
  wallTimeMs: number;
}

let latestSample: ClockSample | null = null;

export function recordServerTime(serverTimeMs: number): void {
  latestSample = { serverTimeMs, monotonicTimeMs: performance.now(), wallTimeMs: Date.now() };
}

/**
 * Estimates the server's time in milliseconds since the epoch, however the phone's clock is set.
 * Before the first sample it returns the phone's time.
 */
export function getServerNow(): number {
  if (!latestSample) {
    return Date.now();
  }
  // The monotonic clock stops while the phone sleeps, and the wall clock can be set back.
  const elapsedMs = Math.max(
    performance.now() - latestSample.monotonicTimeMs,
    Date.now() - latestSample.wallTimeMs,
  );
  return latestSample.serverTimeMs + elapsedMs;
}
