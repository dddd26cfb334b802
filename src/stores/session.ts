import { create } from 'zustand';
import type { SecureStorage } from '@/core/device/types';

export const TOKENS_STORAGE_KEY = 'session.tokens';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

type SessionEndReason = 'signedOut' | 'expired';

interface SessionState {
  tokens: Tokens | null;
  /** Increases at each sign-in and sign-out, and is unchanged by a token refresh. */
  generation: number;
  /** True from sign-up until identity verification has been opened. */
  isNewAccount: boolean;
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  tokens: null,
  generation: 0,
  isNewAccount: false,
  endReason: null,
}));

let tokenStorage: SecureStorage | undefined;

/** Reads the saved tokens from `storage`, and writes later changes to it. */
export async function restoreSession(storage: SecureStorage): Promise<void> {
  tokenStorage = storage;
  try {
    const savedTokens = await storage.getItem(TOKENS_STORAGE_KEY);
    useSessionStore.setState({ tokens: savedTokens ? JSON.parse(savedTokens) : null });
  } catch {
    // The entry is unreadable after the system invalidates its key; the user signs in again.
    useSessionStore.setState({ tokens: null });
  }
}

export async function saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  const tokens = { accessToken, refreshToken };
  useSessionStore.setState({ tokens });
  // After a failed write the session continues from memory until the app restarts.
  await Promise.allSettled([tokenStorage?.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens))]);
}

export async function startSession(tokens: Tokens, { isNewAccount = false } = {}): Promise<void> {
  useSessionStore.setState((state) => ({
    generation: state.generation + 1,
    isNewAccount,
    endReason: null,
  }));
  await saveTokens(tokens);
}

/** Ends the session on this device only. `useSignOut` also revokes it on the server. */
export async function endSession(endReason: SessionEndReason = 'signedOut'): Promise<void> {
  useSessionStore.setState((state) => ({
    tokens: null,
    generation: state.generation + 1,
    isNewAccount: false,
    endReason,
  }));
  await Promise.allSettled([tokenStorage?.removeItem(TOKENS_STORAGE_KEY)]);
}

export function getAccessToken(): string | undefined {
  return useSessionStore.getState().tokens?.accessToken;
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.tokens !== null);
}

/** Calls `listener` when the user signs out or the session expires. */
export function onSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.tokens && !state.tokens) {
      listener();
    }
  });
}
