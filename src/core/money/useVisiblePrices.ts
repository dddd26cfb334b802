import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { type PriceState, usePriceStore } from '@/stores/prices';

const subscribeToNothing = () => () => {};

/** Like `usePriceStore`, but a tick renders nothing while another screen covers the caller's. */
export function useVisiblePrices<Value>(select: (state: PriceState) => Value): Value {
  const subscribe = useIsFocused() ? usePriceStore.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(usePriceStore.getState()));
}
