import { create } from 'zustand';
import { usePreferences } from './preferences';

interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

interface AppLockState {
  /** False from launch until the user authenticates or signs in. */
  isUnlocked: boolean;
  /** Null while the app is in the foreground. */
  backgroundedAt: ClockReading | null;
}

export const useAppLockStore = create<AppLockState>(() => ({
  isUnlocked: false,
  backgroundedAt: null,
}));

function readClocks(): ClockReading {
  return { wallTimeMs: Date.now(), monotonicTimeMs: performance.now() };
}

/** The monotonic clock stops while the phone sleeps, and the wall clock can be set back. */
function hasTimedOut(start: ClockReading, timeoutMs: number): boolean {
  const now = readClocks();
  const wallElapsedMs = now.wallTimeMs - start.wallTimeMs;
  const monotonicElapsedMs = now.monotonicTimeMs - start.monotonicTimeMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= timeoutMs;
}

export function recordBackground(): void {
  useAppLockStore.setState((state) => ({ backgroundedAt: state.backgroundedAt ?? readClocks() }));
}

/** Compares times instead of running a timer, because timers stop while the app is suspended. */
export function recordForeground(): void {
  const { isUnlocked, backgroundedAt } = useAppLockStore.getState();
  const timeoutMs = usePreferences.getState().appLockTimeoutMs;
  const mustLock =
    backgroundedAt !== null && timeoutMs !== null && hasTimedOut(backgroundedAt, timeoutMs);
  useAppLockStore.setState({ isUnlocked: isUnlocked && !mustLock, backgroundedAt: null });
}

/** Also discards the time in the background, where Android's passcode prompt puts the app. */
export function unlockApp(): void {
  useAppLockStore.setState({ isUnlocked: true, backgroundedAt: null });
}
