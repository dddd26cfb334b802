import { useEffect } from 'react';
import { stream, useStreamMessage } from '@/core/api';
import { refreshAccessToken } from '@/core/api/refresh';
import { useIsOffline } from '@/stores/connectivity';
import { getAccessToken, useSessionStore } from '@/stores/session';
import { useIsForeground } from './useIsForeground';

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

  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (state.tokens !== previousState.tokens) {
          stream.authenticate();
        }
      }),
    [],
  );

  useStreamMessage('error', ({ code }) => {
    const accessToken = getAccessToken();
    if (code === 'unauthorized' && accessToken) {
      refreshAccessToken(accessToken).catch(() => stream.scheduleReconnect());
    }
  });
}
