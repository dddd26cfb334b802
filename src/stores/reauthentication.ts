import { create } from 'zustand';

interface ReauthenticationState {
  /** One for each request that waits for the user's password. */
  resolvers: ((isConfirmed: boolean) => void)[];
}

const useReauthenticationStore = create<ReauthenticationState>(() => ({ resolvers: [] }));

/** Opens the password prompt. Resolves to false when the user dismisses it. */
export function requestReauthentication(): Promise<boolean> {
  return new Promise((resolve) =>
    useReauthenticationStore.setState(({ resolvers }) => ({ resolvers: [...resolvers, resolve] })),
  );
}

export function finishReauthentication(isConfirmed: boolean): void {
  const { resolvers } = useReauthenticationStore.getState();
  useReauthenticationStore.setState({ resolvers: [] });
  for (const resolve of resolvers) {
    resolve(isConfirmed);
  }
}

export function useIsReauthenticationRequested(): boolean {
  return useReauthenticationStore((state) => state.resolvers.length > 0);
}
