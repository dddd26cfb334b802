import AsyncStorage from '@react-native-async-storage/async-storage';
import { api, type Schemas, stream } from '@/core/api';
import type { PushMessage, PushService, Unsubscribe } from '@/core/device';
import { onSessionEnd } from '@/stores/session';

const LAST_ID_STORAGE_KEY = 'push.lastNotificationId';
/** After a long absence only the newest notifications are shown; Activity has every event. */
const MAX_MISSED_COUNT = 10;

/** Passes each of the signed-in user's notifications to `onMessage` once, until it is stopped. */
function startDelivery(onMessage: (message: PushMessage) => void): Unsubscribe {
  const deliveredIds = new Set<string>();
  let isBackfilled = false;
  let isStopped = false;

  function deliverNotification({ id, title, body, link }: Schemas['Notification']) {
    if (deliveredIds.has(id)) return;
    deliveredIds.add(id);
    onMessage({ id, title, body, data: { link } });
  }

  async function deliverMissedNotifications() {
    const lastId = await AsyncStorage.getItem(LAST_ID_STORAGE_KEY);
    const { items } = await api.get('/notifications', { query: { limit: MAX_MISSED_COUNT } });
    if (isStopped) return;
    // Without a stored id this is a new sign-in, and earlier notifications are skipped.
    const missedItems =
      lastId === null ? [] : items.filter(({ id }) => Number(id) > Number(lastId));
    missedItems.reverse().forEach(deliverNotification);
    isBackfilled = true;
    const newestId = Math.max(Number(items[0]?.id ?? 0), ...[...deliveredIds].map(Number));
    await AsyncStorage.setItem(LAST_ID_STORAGE_KEY, String(newestId));
  }

  function startBackfill() {
    isBackfilled = false;
    // After a failure the stored id is unchanged, and the next message or connection tries again.
    deliverMissedNotifications().catch(() => {});
  }

  const subscriptions = [
    // The stream authenticates after each outage and each return to the foreground.
    stream.onMessage('authenticated', startBackfill),
    stream.onMessage('notification', ({ notification }) => {
      deliverNotification(notification);
      if (isBackfilled) AsyncStorage.setItem(LAST_ID_STORAGE_KEY, notification.id);
      else startBackfill();
    }),
  ];

  return () => {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** Push without a vendor: the WebSocket's notifications, and those missed while it was closed. */
export function createPushService(): PushService {
  const listeners = new Set<(message: PushMessage) => void>();
  let stopDelivery: Unsubscribe | undefined;

  onSessionEnd(() => {
    stopDelivery?.();
    stopDelivery = undefined;
    AsyncStorage.removeItem(LAST_ID_STORAGE_KEY);
  });

  return {
    async register() {
      stopDelivery ??= startDelivery((message) => {
        for (const listener of listeners) listener(message);
      });
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
