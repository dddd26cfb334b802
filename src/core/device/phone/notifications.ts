import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotifications, NotificationData, PermissionStatus } from '../types';

const CHANNEL_ID = 'account';

function getPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

function getNotificationData({ data = {} }: Notification): NotificationData {
  return Object.fromEntries(Object.entries(data).map(([key, value]) => [key, String(value)]));
}

/** Registers Notifee's only background handler, so call it once, before the app renders. */
export function createNotifications(): LocalNotifications {
  const tapListeners = new Set<(data: NotificationData) => void>();
  let hasRequestedPermission = false;
  let undeliveredTap: Notification | undefined;
  // Notifee reports a launch tap twice: as the initial notification and as an event.
  let deliveredTapId: string | undefined;

  async function handleEvent({ type, detail: { notification } }: Event) {
    if (type !== EventType.PRESS || !notification || notification.id === deliveredTapId) {
      return;
    }
    if (tapListeners.size === 0) {
      undeliveredTap = notification;
      return;
    }
    deliveredTapId = notification.id;
    for (const listener of tapListeners) {
      listener(getNotificationData(notification));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getPermission() {
      const status = getPermissionStatus(await notifee.getNotificationSettings());
      // Android reports "denied" before the first prompt too; only a request tells them apart.
      const isAmbiguous = Platform.OS === 'android' && status === 'denied';
      return isAmbiguous && !hasRequestedPermission ? 'undetermined' : status;
    },

    async requestPermission() {
      hasRequestedPermission = true;
      return getPermissionStatus(await notifee.requestPermission());
    },

    async show(message, channelName) {
      // This renames an existing channel after a language change, and does nothing on iOS.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
      });
      const { id, title, body, data } = message;
      await notifee.displayNotification({
        id,
        title,
        body,
        data,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          // The default style cuts the body off after one line.
          style: { type: AndroidStyle.BIGTEXT, text: body },
        },
        ios: { sound: 'default' },
      });
    },

    dismissAll: () => notifee.cancelAllNotifications(),

    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    async getLaunchTap() {
      const initialNotification = await notifee.getInitialNotification();
      const notification = undeliveredTap ?? initialNotification?.notification;
      undeliveredTap = undefined;
      if (!notification || notification.id === deliveredTapId) {
        return null;
      }
      deliveredTapId = notification.id;
      return getNotificationData(notification);
    },
  };
}
