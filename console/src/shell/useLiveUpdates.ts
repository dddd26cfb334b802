import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { stream, useStreamChannel, useStreamMessage } from '@/core/api';
import { useStreamAuthentication } from '@/core/api/stream';
import { recordServerTime } from '@/core/serverClock';
import { useDebouncedValue } from '@/utils/useDebouncedValue';

/** The usual first reconnection takes under a second, and is not worth a notice. */
const DISCONNECTION_NOTICE_DELAY_MS = 2000;

/** Refreshes queries when the server reports a change. Returns whether the connection is down. */
export function useLiveUpdates(): boolean {
  const queryClient = useQueryClient();
  const [isClosed, setIsClosed] = useState(false);

  useEffect(() => {
    const removeListener = stream.onStatus((status) => setIsClosed(status === 'closed'));
    stream.connect();
    return () => {
      removeListener();
      stream.disconnect();
    };
  }, []);
  useStreamAuthentication();

  // Price ticks carry the server's time, and show that the connection is alive.
  useStreamChannel('prices');
  useStreamMessage('prices', ({ ts }) => recordServerTime(Date.parse(ts)));

  // Changes that happened while the connection was down were not reported.
  useStreamMessage('authenticated', () => queryClient.invalidateQueries());
  useStreamMessage('user', ({ user }) => queryClient.setQueryData(['user'], user));
  useStreamMessage('notification', () =>
    queryClient.invalidateQueries({ queryKey: ['notifications'] }),
  );
  useStreamMessage('changed', ({ resource }) => {
    queryClient.invalidateQueries({ queryKey: [resource] });
    queryClient.invalidateQueries({ queryKey: ['waitingWork'] });
  });

  return useDebouncedValue(isClosed, DISCONNECTION_NOTICE_DELAY_MS) && isClosed;
}
