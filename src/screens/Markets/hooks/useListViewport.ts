import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** The indexes of the items on screen. Undefined until the list has reported them. */
export type ViewportStore = StoreApi<{ indexes?: (number | null)[] }>;

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 0, minimumViewTime: 0 };

/** Tracks a list's viewport in a store, so that scrolling does not render the list's owner. */
export function useListViewport() {
  const [viewport] = useState(() => {
    const store: ViewportStore = createStore(() => ({}));
    const listProps = {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: ({ viewableItems }: { viewableItems: { index: number | null }[] }) =>
        store.setState({ indexes: viewableItems.map(({ index }) => index) }),
    };
    return { store, listProps };
  });
  return viewport;
}
