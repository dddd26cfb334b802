import { endSession, saveTokens, type Tokens, useSessionStore } from '@/stores/session';
import { ApiError } from './ApiError';
import { sendHttpRequest } from './http';

let pendingRefresh: Promise<void> | null = null;

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

async function rotateTokens(refreshToken: string): Promise<void> {
  const isSameSession = () => useSessionStore.getState().tokens?.refreshToken === refreshToken;
  try {
    const tokens = await sendHttpRequest<Tokens>({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    if (isSameSession()) {
      await saveTokens(tokens);
    }
  } catch (error) {
    // An outage or a rate limit says nothing about the token, so only a 401 ends the session.
    if (isUnauthorized(error) && isSameSession()) {
      await endSession('expired');
    }
    throw error;
  }
}

/**
 * Replaces `rejectedAccessToken`, unless that has already happened. A refresh token is valid only
 * once, so concurrent callers share one request.
 */
export async function refreshAccessToken(rejectedAccessToken: string): Promise<void> {
  const { tokens } = useSessionStore.getState();
  if (tokens?.accessToken !== rejectedAccessToken) {
    return;
  }
  pendingRefresh ??= rotateTokens(tokens.refreshToken).finally(() => {
    pendingRefresh = null;
  });
  await pendingRefresh;
}
