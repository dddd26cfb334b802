import { useEffect } from 'react';
import { stream, useStreamAuthentication } from '@/core/api/stream';
import { useIsForeground } from '@/core/useAppState';
import { useIsOffline } from '@/stores/connectivity';

/** Keeps the WebSocket connected while the app is online and in the foreground. */
export function useStreamConnection(): void {
  const isOffline = useIsOffline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground && !isOffline) {
      stream.connect();
      return () => stream.disconnect();
    }
  }, [isForeground, isOffline]);

  useStreamAuthentication();
}
