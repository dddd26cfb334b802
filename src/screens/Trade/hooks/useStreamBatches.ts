import { useEffect, useEffectEvent } from 'react';
import { type ServerMessage, type ServerMessageOf, stream } from '@/core/api';

/** However busy a market is, its updates are rendered at most this often. */
export const RENDER_INTERVAL_MS = 200;

/** Like `useStreamMessage`, but passes the messages of each interval to `listener` together. */
export function useStreamBatches<Type extends ServerMessage['type']>(
  type: Type,
  listener: (messages: ServerMessageOf<Type>[]) => void,
): void {
  const handleBatch = useEffectEvent(listener);

  useEffect(() => {
    const batch: ServerMessageOf<Type>[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    const removeListener = stream.onMessage(type, (message) => {
      batch.push(message);
      if (batch.length === 1) {
        timer = setTimeout(() => handleBatch(batch.splice(0)), RENDER_INTERVAL_MS);
      }
    });
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [type]);
}
