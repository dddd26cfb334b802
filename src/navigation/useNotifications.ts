import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components';
import { type NotificationData, type PushMessage, useDeviceServices } from '@/core/device';
import { linking } from './linking';
import { navigationRef } from './navigationRef';

function openLinkedScreen(data: NotificationData | null): void {
  const state = data?.link ? getStateFromPath(data.link, linking.config) : undefined;
  const action = state && getActionFromState(state, linking.config);
  if (action) navigationRef.dispatch(action);
}

/** Shows each push message as a notification, and opens its screen when it is tapped. */
export function useNotifications(): void {
  const { t } = useTranslation();
  const toast = useToast();
  const { push, notifications } = useDeviceServices();

  const showMessage = useEffectEvent(async (message: PushMessage) => {
    if ((await notifications.getPermission()) === 'granted') {
      await notifications.show(message, t('alerts.channelName'));
    } else {
      toast.showInfo(message.title);
    }
  });

  useEffect(() => {
    const unsubscribe = push.onMessage((message) => showMessage(message));
    push.register();
    return unsubscribe;
  }, [push]);

  useEffect(() => {
    const unsubscribe = notifications.onTap(openLinkedScreen);
    notifications.getLaunchTap().then(openLinkedScreen);
    return unsubscribe;
  }, [notifications]);
}
