import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const mockNotifee = jest.mocked(notifee);
const notification = { id: '7', title: 'BTC', body: 'Above 51,000', data: { symbol: 'BTC' } };

function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type = EventType.PRESS) {
  return mockNotifee[source].mock.lastCall?.[0]({ type, detail: { notification } });
}

function setInitialNotification() {
  mockNotifee.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });
}

beforeEach(() => {
  const settings = { authorizationStatus: AuthorizationStatus.DENIED } as NotificationSettings;
  mockNotifee.getNotificationSettings.mockResolvedValue(settings);
  mockNotifee.requestPermission.mockResolvedValue(settings);
  mockNotifee.getInitialNotification.mockResolvedValue(null);
});

describe('the permission', () => {
  it('is denied after a refused request', async () => {
    const notifications = createNotifications();
    await notifications.requestPermission();

    expect(await notifications.getPermission()).toBe('denied');
  });

  it('can be requested despite a denied status on Android only', async () => {
    const expectedStatus = Platform.select({ android: 'undetermined', ios: 'denied' });

    expect(await createNotifications().getPermission()).toBe(expectedStatus);
  });
});

it('shows a notification in the channel that it creates', async () => {
  await createNotifications().show(notification, 'Alerts');

  const channel = mockNotifee.createChannel.mock.lastCall?.[0];
  expect(channel?.name).toBe('Alerts');
  expect(mockNotifee.displayNotification.mock.lastCall?.[0]).toMatchObject({
    ...notification,
    android: { channelId: channel?.id },
  });
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a tap from %s',
  async (source) => {
    const listener = jest.fn();
    createNotifications().onTap(listener);
    await emitEvent(source);

    expect(listener).toHaveBeenCalledWith({ symbol: 'BTC' });
  },
);

it('does not report a dismissal as a tap', async () => {
  const listener = jest.fn();
  createNotifications().onTap(listener);
  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('returns a tap that preceded every listener as the launch tap', async () => {
  const notifications = createNotifications();
  await emitEvent('onBackgroundEvent');

  expect(await notifications.getLaunchTap()).toEqual({ symbol: 'BTC' });
});

it('reports a launch tap once when it also arrives as an event', async () => {
  setInitialNotification();
  const listener = jest.fn();
  const notifications = createNotifications();
  notifications.onTap(listener);

  expect(await notifications.getLaunchTap()).toEqual({ symbol: 'BTC' });
  await emitEvent('onForegroundEvent');
  expect(listener).not.toHaveBeenCalled();
});
