import i18next from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { getAccessToken, useSessionStore } from '@/stores/session';
import { resolveApiUrl } from './http';
import { refreshAccessToken } from './refresh';
import { StreamClient } from './StreamClient';
import type { ServerMessage, ServerMessageOf } from './types';

/** The app's one WebSocket. It is connected while a user is signed in, online and in the app. */
export const stream: StreamClient = new StreamClient({
  getUrl: () => resolveApiUrl('/ws').replace(/^http/, 'ws'),
  getLanguage: () => i18next.language,
  getAccessToken,
  onTokenRejected: (token) => refreshAccessToken(token).catch(() => stream.scheduleReconnect()),
});

/** Subscribes to `channel`, such as `book:BTC`, while the component is mounted. */
export function useStreamChannel(channel: string | null): void {
  useEffect(() => (channel === null ? undefined : stream.subscribe(channel)), [channel]);
}

/** Calls `listener` for each message of `type`. The listener needs no memoization. */
export function useStreamMessage<Type extends ServerMessage['type']>(
  type: Type,
  listener: (message: ServerMessageOf<Type>) => void,
): void {
  const handleMessage = useEffectEvent(listener);
  useEffect(() => stream.onMessage(type, (message) => handleMessage(message)), [type]);
}

/** Authenticates the connection again after a token refresh. */
export function useStreamAuthentication(): void {
  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (state.tokens !== previousState.tokens) {
          stream.authenticate();
        }
      }),
    [],
  );
}
