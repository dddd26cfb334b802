import { FakeWebSocket } from '@test/jest/FakeWebSocket';
import { IDLE_TIMEOUT_MS, StreamClient } from './StreamClient';

const AUTH = { type: 'auth', token: 'access' };
const SUBSCRIBE = { type: 'subscribe', channel: 'book:BTC' };
const UNSUBSCRIBE = { type: 'unsubscribe', channel: 'book:BTC' };

function openClient() {
  const client = new StreamClient({
    getUrl: () => 'ws://server.test/ws',
    getLanguage: () => 'tr',
    getAccessToken: () => 'access',
    onTokenRejected: jest.fn(),
  });
  client.connect();
  const socket = FakeWebSocket.getLatest();
  socket.simulateOpen();
  return { client, socket };
}

/** Closes the current socket, and returns how long the client waits before it opens another. */
function measureReconnectDelay(): number {
  const closedAt = jest.now();
  FakeWebSocket.getLatest().close();
  jest.advanceTimersToNextTimer();
  return jest.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

it('requests error messages in the app language', () => {
  const { socket } = openClient();

  expect(socket.headers).toEqual({ 'Accept-Language': 'tr' });
});

it('sends the access token as the first message', () => {
  const { socket } = openClient();

  expect(socket.sentMessages).toEqual([AUTH]);
});

it('keeps a channel subscribed while one of two subscribers remains', () => {
  const { client, socket } = openClient();
  const unsubscribe = client.subscribe('book:BTC');
  client.subscribe('book:BTC');

  unsubscribe();

  expect(socket.sentMessages).toEqual([AUTH, SUBSCRIBE]);
});

it('unsubscribes when the last subscriber leaves', () => {
  const { client, socket } = openClient();

  client.subscribe('book:BTC')();

  expect(socket.sentMessages).toEqual([AUTH, SUBSCRIBE, UNSUBSCRIBE]);
});

it('restores authentication and subscriptions after a reconnection', () => {
  const { client, socket } = openClient();
  client.subscribe('book:BTC');

  socket.close();
  jest.advanceTimersToNextTimer();
  FakeWebSocket.getLatest().simulateOpen();

  expect(FakeWebSocket.instances[1]?.sentMessages).toEqual([AUTH, SUBSCRIBE]);
});

it('doubles the reconnection delay up to 15 s', () => {
  openClient();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it('resets the reconnection delay after authentication', () => {
  openClient();
  measureReconnectDelay();

  FakeWebSocket.getLatest().simulateMessage({ type: 'authenticated' });

  expect(measureReconnectDelay()).toBe(500);
});

it('keeps backing off while a connection delivers only public messages', () => {
  openClient();
  measureReconnectDelay();

  FakeWebSocket.getLatest().simulateMessage({ type: 'prices', ts: '', items: [] });

  expect(measureReconnectDelay()).toBe(1000);
});

it('replaces a connection that stays silent', () => {
  openClient();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS + 500);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('does not reconnect after disconnect', () => {
  const { client } = openClient();

  client.disconnect();
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('passes a listener only the messages of its type', () => {
  const { client, socket } = openClient();
  const listener = jest.fn();
  client.onMessage('changed', listener);

  socket.simulateMessage({ type: 'authenticated' });
  socket.simulateMessage({ type: 'changed', resource: 'activity' });

  expect(listener.mock.calls).toEqual([[{ type: 'changed', resource: 'activity' }]]);
});
