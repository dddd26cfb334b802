import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IsInViewportContext } from '@/components';
import type { ViewportStore } from '../hooks/useListViewport';

interface ViewportItemProps {
  store: ViewportStore;
  index: number;
  children: ReactNode;
}

/** Pauses the live figures of a row that the list keeps mounted off screen. */
export function ViewportItem({ store, index, children }: ViewportItemProps) {
  const isInViewport = useStore(store, ({ indexes }) => indexes?.includes(index) ?? true);
  return <IsInViewportContext value={isInViewport}>{children}</IsInViewportContext>;
}
