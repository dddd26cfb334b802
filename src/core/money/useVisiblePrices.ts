import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { type PriceState, usePriceStore } from '@/stores/prices';

type PriceSelector<Value> = (state: PriceState) => Value;

const subscribeToNothing = () => () => {};

/** Like `usePriceStore`, but a tick renders nothing unless `isLive`. */
export function usePricesWhile<Value>(isLive: boolean, select: PriceSelector<Value>): Value {
  const subscribe = isLive ? usePriceStore.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(usePriceStore.getState()));
}

/** Like `usePriceStore`, but a tick renders nothing while another screen covers the caller's. */
export function useVisiblePrices<Value>(select: PriceSelector<Value>): Value {
  return usePricesWhile(useIsFocused(), select);
}
