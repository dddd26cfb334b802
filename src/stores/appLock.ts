import type { AppStateStatus } from 'react-native';
import { create } from 'zustand';
import { type ClockReading, measureElapsedMs, readClocks } from '@/core/deviceClocks';
import { usePreferences } from './preferences';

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

/** A wall clock that was set back counts as a timeout, since it could hide time spent asleep. */
function hasTimedOut(start: ClockReading, timeoutMs: number): boolean {
  return Date.now() < start.wallTimeMs || measureElapsedMs(start) >= timeoutMs;
}

function recordBackground(): void {
  useAppLockStore.setState((state) => ({ backgroundedAt: state.backgroundedAt ?? readClocks() }));
}

/** Compares times instead of running a timer, because timers stop while the app is suspended. */
function recordForeground(): void {
  const { isUnlocked, backgroundedAt } = useAppLockStore.getState();
  const timeoutMs = usePreferences.getState().appLockTimeoutMs;
  const mustLock =
    backgroundedAt !== null && timeoutMs !== null && hasTimedOut(backgroundedAt, timeoutMs);
  useAppLockStore.setState({ isUnlocked: isUnlocked && !mustLock, backgroundedAt: null });
}

export function recordAppState(status: AppStateStatus): void {
  if (status === 'background') recordBackground();
  if (status === 'active') recordForeground();
}

/** Also discards the time in the background, where Android's passcode prompt puts the app. */
export function unlockApp(): void {
  useAppLockStore.setState({ isUnlocked: true, backgroundedAt: null });
}
