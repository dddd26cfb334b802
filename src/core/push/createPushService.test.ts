import AsyncStorage from '@react-native-async-storage/async-storage';
import { FakeWebSocket } from '@test/jest/FakeWebSocket';
import { mockApi } from '@test/jest/mockApi';
import { waitFor } from '@testing-library/react-native';
import { type Schemas, stream } from '@/core/api';
import { endSession, startSession } from '@/stores/session';
import { createPushService } from './createPushService';

const LAST_ID_STORAGE_KEY = 'push.lastNotificationId';

function createNotification(id: string): Schemas['Notification'] {
  return { id, kind: 'alert_above', title: 'Title', body: 'Body', link: 'earn', createdAt: '' };
}

function setStoredNotifications(newestFirstIds: string[]) {
  mockApi.onGet('/notifications').reply(200, { items: newestFirstIds.map(createNotification) });
}

function receiveLiveNotification(id: string) {
  const notification = createNotification(id);
  FakeWebSocket.getLatest().simulateMessage({ type: 'notification', notification });
}

/** Returns the ids of the delivered messages, in order. */
async function startDelivery(): Promise<string[]> {
  const deliveredIds: string[] = [];
  const push = createPushService();
  push.onMessage(({ id }) => deliveredIds.push(id));
  await push.register();
  stream.connect();
  FakeWebSocket.getLatest().simulateOpen();
  FakeWebSocket.getLatest().simulateMessage({ type: 'authenticated' });
  return deliveredIds;
}

function waitForStoredId(expectedId: string | null) {
  return waitFor(async () =>
    expect(await AsyncStorage.getItem(LAST_ID_STORAGE_KEY)).toBe(expectedId),
  );
}

beforeEach(() => startSession({ accessToken: 'access', refreshToken: 'refresh' }));

afterEach(async () => {
  stream.disconnect();
  await endSession();
});

it('does not deliver notifications from before the sign-in', async () => {
  setStoredNotifications(['2', '1']);
  const deliveredIds = await startDelivery();

  await waitForStoredId('2');
  expect(deliveredIds).toEqual([]);
});

it('delivers missed notifications, oldest first', async () => {
  await AsyncStorage.setItem(LAST_ID_STORAGE_KEY, '8');
  setStoredNotifications(['10', '9', '8']);
  const deliveredIds = await startDelivery();

  await waitForStoredId('10');
  expect(deliveredIds).toEqual(['9', '10']);
});

it('delivers a notification once when it is both live and fetched', async () => {
  await AsyncStorage.setItem(LAST_ID_STORAGE_KEY, '1');
  setStoredNotifications(['2', '1']);
  const deliveredIds = await startDelivery();
  receiveLiveNotification('2');

  await waitForStoredId('2');
  expect(deliveredIds).toEqual(['2']);
});

it('fetches missed notifications again after a failed attempt', async () => {
  await AsyncStorage.setItem(LAST_ID_STORAGE_KEY, '1');
  mockApi.onGet('/notifications').replyOnce(500);
  const deliveredIds = await startDelivery();
  await waitFor(() => expect(mockApi.history.get).toHaveLength(1));
  setStoredNotifications(['3', '2', '1']);
  receiveLiveNotification('3');

  await waitForStoredId('3');
  expect(deliveredIds).toEqual(['3', '2']);
});

it('stops delivering at sign-out', async () => {
  setStoredNotifications(['1']);
  const deliveredIds = await startDelivery();
  await waitForStoredId('1');
  await endSession();
  receiveLiveNotification('2');

  await waitForStoredId(null);
  expect(deliveredIds).toEqual([]);
});
