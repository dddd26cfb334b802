import { create } from 'zustand';

interface ConnectivityState {
  isNetworkConnected: boolean;
  isBackendReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isNetworkConnected: true,
  isBackendReachable: true,
}));

export function setNetworkConnected(isNetworkConnected: boolean): void {
  useConnectivityStore.setState({ isNetworkConnected });
}

export function setBackendReachable(isBackendReachable: boolean): void {
  useConnectivityStore.setState({ isBackendReachable });
}

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => !state.isNetworkConnected || !state.isBackendReachable);
}
