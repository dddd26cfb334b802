import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ApiError, stream } from '@/core/api';
import { sendHttpRequest } from '@/core/api/http';
import { useIsForeground } from '@/core/useAppState';
import { setBackendReachable, setNetworkConnected, useIsOffline } from '@/stores/connectivity';

export const PROBE_INTERVAL_MS = 2_000;

/** The HTTP client records every outcome in the connectivity store, except a timeout. */
async function probeBackend(): Promise<void> {
  NetInfo.refresh();
  try {
    await sendHttpRequest({ url: '/health' });
  } catch (error) {
    // A network that drops packets, such as Wi-Fi without an uplink, reports no connection error.
    if (error instanceof ApiError && error.kind === 'timeout' && !stream.isOpen()) {
      setBackendReachable(false);
    }
  }
}

/** Keeps the connectivity store current, and makes queries refetch on reconnection and foreground. */
export function useConnectivityMonitor(): void {
  const isOffline = useIsOffline();
  const isForeground = useIsForeground();

  useEffect(() => {
    // NetInfo's own reachability test would contact a third party; only our server matters.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) =>
      setNetworkConnected(isConnected !== false),
    );
  }, []);

  useEffect(() => stream.onStatus((status) => status === 'closed' && probeBackend()), []);

  useEffect(() => {
    if (isOffline && isForeground) {
      const timer = setInterval(probeBackend, PROBE_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isOffline, isForeground]);

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
}
