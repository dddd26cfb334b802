import AsyncStorage from '@react-native-async-storage/async-storage';
import { markStalePrices, usePriceStore } from './prices';

const STORAGE_KEY = 'prices';

export async function savePriceCache(): Promise<void> {
  const { prices, fxRates, asOf } = usePriceStore.getState();
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ prices, fxRates, asOf }));
}

/** Restored prices are stale: without the server's clock their age is unknown. */
export async function restorePriceCache(): Promise<void> {
  const savedState = await AsyncStorage.getItem(STORAGE_KEY);
  if (savedState) {
    usePriceStore.setState(JSON.parse(savedState));
    markStalePrices(Number.POSITIVE_INFINITY);
  }
}
