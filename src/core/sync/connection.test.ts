import { FakeWebSocket } from '@test/jest/FakeWebSocket';
import { createErrorBody, mockApi } from '@test/jest/mockApi';
import { renderHookWithProviders } from '@test/jest/render';
import { act, waitFor } from '@testing-library/react-native';
import { stream } from '@/core/api';
import { setBackendReachable, useIsOffline } from '@/stores/connectivity';
import { saveTokens, startSession } from '@/stores/session';
import { PROBE_INTERVAL_MS, useConnectivityMonitor } from './useConnectivityMonitor';
import { useStreamConnection } from './useStreamConnection';

function renderSync() {
  const rendered = renderHookWithProviders(() => {
    useConnectivityMonitor();
    useStreamConnection();
    return { isOffline: useIsOffline() };
  });
  const socket = FakeWebSocket.getLatest();
  socket.simulateOpen();
  return { ...rendered, socket };
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startSession({ accessToken: 'old-access', refreshToken: 'old-refresh' });
});

afterEach(() => jest.useRealTimers());

it.each(['networkError', 'timeout'] as const)(
  'goes offline when the stream closes and the probe ends in a %s',
  async (failure) => {
    mockApi.onGet('/health')[failure]();
    const { result, socket } = renderSync();

    socket.close();

    await waitFor(() => expect(result.current.isOffline).toBe(true));
  },
);

it('stays online when the stream reopens before the probe times out', async () => {
  mockApi.onGet('/health').timeout();
  const { result, socket } = renderSync();

  socket.close();
  stream.connect();
  FakeWebSocket.getLatest().simulateOpen();
  await act(() => jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS));

  expect(mockApi.history.get).toHaveLength(1);
  expect(result.current.isOffline).toBe(false);
});

it('is online and reconnected one probe interval after the server returns', async () => {
  const { result } = renderSync();
  act(() => setBackendReachable(false));
  mockApi.onGet('/health').reply(200);

  await act(() => jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS));

  expect(result.current.isOffline).toBe(false);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('authenticates the stream again after it refuses an expired token', async () => {
  mockApi.onPost('/auth/refresh').reply(200, { accessToken: 'new-access', refreshToken: 'new' });
  const { socket } = renderSync();

  socket.simulateMessage({ type: 'error', ...createErrorBody('unauthorized') });

  await waitFor(() =>
    expect(socket.sentMessages).toContainEqual({ type: 'auth', token: 'new-access' }),
  );
});

describe('when a request has refreshed the token before the stream answers', () => {
  const rejection = { type: 'error', ...createErrorBody('unauthorized') } as const;

  async function renderAfterRefresh() {
    mockApi.onPost('/auth/refresh').reply(200, { accessToken: 'third', refreshToken: 'third' });
    const { socket } = renderSync();
    await act(() => saveTokens({ accessToken: 'new-access', refreshToken: 'new-refresh' }));
    return socket;
  }

  it('keeps the new token after the rejection of the old one', async () => {
    const socket = await renderAfterRefresh();

    socket.simulateMessage(rejection);
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(mockApi.history.post).toHaveLength(0);
  });

  it('refreshes the new token when it is rejected too', async () => {
    const socket = await renderAfterRefresh();

    socket.simulateMessage(rejection);
    socket.simulateMessage(rejection);

    await waitFor(() => expect(mockApi.history.post).toHaveLength(1));
  });
});
