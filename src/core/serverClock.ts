import { type ClockReading, measureElapsedMs, readClocks } from './deviceClocks';

let latestSample: { serverTimeMs: number; receivedAt: ClockReading } | null = null;

export function recordServerTime(serverTimeMs: number): void {
  latestSample = { serverTimeMs, receivedAt: readClocks() };
}

/**
 * Estimates the server's time in milliseconds since the epoch, however the phone's clock is set.
 * Before the first sample it returns the phone's time.
 */
export function getServerNow(): number {
  return latestSample
    ? latestSample.serverTimeMs + measureElapsedMs(latestSample.receivedAt)
    : Date.now();
}
