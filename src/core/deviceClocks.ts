export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

export function readClocks(): ClockReading {
  return { wallTimeMs: Date.now(), monotonicTimeMs: performance.now() };
}

/** The monotonic clock stops while the phone sleeps, and the wall clock can be set back. */
export function measureElapsedMs(start: ClockReading): number {
  return Math.max(Date.now() - start.wallTimeMs, performance.now() - start.monotonicTimeMs);
}
