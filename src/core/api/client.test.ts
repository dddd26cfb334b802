import { createFakeDeviceServices } from '@test/fakes/deviceServices';
import { createErrorBody, mockApi } from '@test/jest/mockApi';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';
import type { SecureStorage } from '@/core/device';
import { useConnectivityStore } from '@/stores/connectivity';
import { finishReauthentication, useIsReauthenticationRequested } from '@/stores/reauthentication';
import {
  endSession,
  getAccessToken,
  restoreSession,
  startSession,
  TOKENS_STORAGE_KEY,
  useSessionStore,
} from '@/stores/session';
import { api } from './client';

const OLD_TOKENS = { accessToken: 'old-access', refreshToken: 'old-refresh' };
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const UNAUTHORIZED = createErrorBody('unauthorized');

let secureStorage: SecureStorage;

beforeEach(async () => {
  secureStorage = createFakeDeviceServices().secureStorage;
  await restoreSession(secureStorage);
  await startSession(OLD_TOKENS);
});

function acceptOnlyNewAccessToken() {
  mockApi
    .onGet('/me')
    .reply(({ headers }) =>
      headers?.Authorization === 'Bearer new-access' ? [200, {}] : [401, UNAUTHORIZED],
    );
}

describe('token refresh', () => {
  it('refreshes once and retries each request when five get 401 at once', async () => {
    acceptOnlyNewAccessToken();
    mockApi.onPost('/auth/refresh').reply(200, NEW_TOKENS);

    await Promise.all(Array.from({ length: 5 }, () => api.get('/me')));

    expect(mockApi.history.post).toHaveLength(1);
    expect(mockApi.history.get).toHaveLength(10);
    expect(getAccessToken()).toBe('new-access');
  });

  it('saves the rotated tokens in secure storage', async () => {
    acceptOnlyNewAccessToken();
    mockApi.onPost('/auth/refresh').reply(200, NEW_TOKENS);

    await api.get('/me');

    expect(await secureStorage.getItem(TOKENS_STORAGE_KEY)).toBe(JSON.stringify(NEW_TOKENS));
  });

  it('repeats the request when secure storage fails to save the rotated tokens', async () => {
    acceptOnlyNewAccessToken();
    mockApi.onPost('/auth/refresh').reply(200, NEW_TOKENS);
    jest.mocked(secureStorage.setItem).mockRejectedValue(new Error('The keychain is unavailable'));

    await expect(api.get('/me')).resolves.toEqual({});
  });

  it('signs out when the refresh token is refused', async () => {
    acceptOnlyNewAccessToken();
    mockApi.onPost('/auth/refresh').reply(401, UNAUTHORIZED);

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(useSessionStore.getState()).toMatchObject({ tokens: null, endReason: 'expired' });
  });

  it('deletes refused tokens from secure storage', async () => {
    acceptOnlyNewAccessToken();
    mockApi.onPost('/auth/refresh').reply(401, UNAUTHORIZED);

    await Promise.allSettled([api.get('/me')]);

    expect(await secureStorage.getItem(TOKENS_STORAGE_KEY)).toBeNull();
  });

  it('signs out when the retried request also gets 401', async () => {
    mockApi.onGet('/me').reply(401, UNAUTHORIZED);
    mockApi.onPost('/auth/refresh').reply(200, NEW_TOKENS);

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(getAccessToken()).toBeUndefined();
  });

  it('stays signed in when the refresh request cannot reach the server', async () => {
    acceptOnlyNewAccessToken();
    mockApi.onPost('/auth/refresh').networkError();

    await expect(api.get('/me')).rejects.toMatchObject({ kind: 'network' });

    expect(getAccessToken()).toBe('old-access');
  });

  it('stays signed out when a refresh completes after sign-out', async () => {
    acceptOnlyNewAccessToken();
    mockApi.onPost('/auth/refresh').reply(async () => {
      await endSession();
      return [200, NEW_TOKENS];
    });

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(getAccessToken()).toBeUndefined();
  });

  it('does not repeat a request as the next user', async () => {
    mockApi.onGet('/me').reply(async () => {
      await endSession();
      await startSession(NEW_TOKENS);
      return [401, UNAUTHORIZED];
    });

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(mockApi.history.get).toHaveLength(1);
    expect(getAccessToken()).toBe('new-access');
  });
});

describe('requests', () => {
  afterEach(() => i18next.changeLanguage('en'));

  it('have a 15 s timeout', async () => {
    mockApi.onGet('/me').reply(200);

    await api.get('/me');

    expect(mockApi.history.get[0]?.timeout).toBe(15_000);
  });

  it('carry the app language', async () => {
    mockApi.onGet('/me').reply(200);
    await i18next.changeLanguage('tr');

    await api.get('/me');

    expect(mockApi.history.get[0]?.headers?.['Accept-Language']).toBe('tr');
  });
});

describe('errors', () => {
  const isBackendReachable = () => useConnectivityStore.getState().isBackendReachable;

  it('reports a timeout without retrying', async () => {
    mockApi.onGet('/me').timeout();

    await expect(api.get('/me')).rejects.toMatchObject({ kind: 'timeout' });

    expect(mockApi.history.get).toHaveLength(1);
  });

  it('uses the code and message of a 4xx response', async () => {
    mockApi.onGet('/me').reply(403, createErrorBody('account_frozen', 'Your account is frozen.'));

    await expect(api.get('/me')).rejects.toMatchObject({
      code: 'account_frozen',
      message: 'Your account is frozen.',
    });
  });

  it('goes offline when the server is unreachable', async () => {
    mockApi.onGet('/me').networkError();

    await expect(api.get('/me')).rejects.toMatchObject({ kind: 'network' });

    expect(isBackendReachable()).toBe(false);
  });

  it('goes offline when a proxy answers for the server', async () => {
    mockApi.onGet('/me').reply(502, '<html>Bad Gateway</html>');

    await expect(api.get('/me')).rejects.toMatchObject({ kind: 'network' });

    expect(isBackendReachable()).toBe(false);
  });

  it('stays online when the server itself answers 503', async () => {
    mockApi.onGet('/me').reply(503, createErrorBody('provider_not_configured'));

    await expect(api.get('/me')).rejects.toMatchObject({ kind: 'response' });

    expect(isBackendReachable()).toBe(true);
  });
});

describe('reauthentication', () => {
  const REFUSAL = createErrorBody('reauthentication_required');

  /** Resolves to the request's response body or error. */
  async function sendAndAnswerPrompt(isConfirmed: boolean): Promise<unknown> {
    const { result } = renderHook(useIsReauthenticationRequested);
    const outcome = api
      .post('/payment-methods/forms', { idempotencyKey: 'key' })
      .catch((error) => error);
    await waitFor(() => expect(result.current).toBe(true));
    act(() => finishReauthentication(isConfirmed));
    return outcome;
  }

  it('repeats the request after the password', async () => {
    mockApi.onPost().replyOnce(403, REFUSAL).onPost().replyOnce(200, { formId: 'form' });

    expect(await sendAndAnswerPrompt(true)).toEqual({ formId: 'form' });
  });

  it('does not repeat the request when the prompt is dismissed', async () => {
    mockApi.onPost().replyOnce(403, REFUSAL).onPost().replyOnce(200, { formId: 'form' });

    expect(await sendAndAnswerPrompt(false)).toMatchObject({ code: REFUSAL.code });
  });

  it('does not prompt the next user for a request of an ended session', async () => {
    mockApi.onPost().reply(async () => {
      await endSession();
      await startSession(NEW_TOKENS);
      return [403, REFUSAL];
    });

    await expect(api.post('/payment-methods/forms')).rejects.toMatchObject({ code: REFUSAL.code });
  });

  it('repeats the request with its idempotency key', async () => {
    mockApi.onPost().replyOnce(403, REFUSAL).onPost().replyOnce(200);

    await sendAndAnswerPrompt(true);

    const keys = mockApi.history.post.map(({ headers }) => headers?.['Idempotency-Key']);
    expect(keys).toEqual(['key', 'key']);
  });

  it('rejects after a second refusal instead of prompting again', async () => {
    mockApi.onPost().reply(403, REFUSAL);

    expect(await sendAndAnswerPrompt(true)).toMatchObject({ code: REFUSAL.code });
  });
});
