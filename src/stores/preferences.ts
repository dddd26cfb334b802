import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { CandleInterval } from '@/core/query/trading';
import type { Language } from '@/locales';

/** Settings of this device. They outlive a session; the account's settings are on `User`. */
interface Preferences {
  theme: 'system' | 'dark' | 'light';
  /** Null follows the system language. */
  language: Language | null;
  isBalanceHidden: boolean;
  hidesSmallBalances: boolean;
  /** The market and the chart interval of the Trade screen. */
  tradeSymbol: string;
  candleInterval: CandleInterval;
  /** The time in the background after which the app locks. Null switches the lock off. */
  appLockTimeoutMs: number | null;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'system',
      language: null,
      isBalanceHidden: false,
      hidesSmallBalances: false,
      tradeSymbol: 'BTC',
      candleInterval: '1h',
      appLockTimeoutMs: null,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      // App awaits `rehydrate()` before its first render.
      skipHydration: true,
    },
  ),
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
