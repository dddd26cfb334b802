import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components';
import { type NotificationData, type PushMessage, useDeviceServices } from '@/core/device';
import { onSessionEnd } from '@/stores';
import { openLinkPath } from './linking';

function openLinkedScreen(data: NotificationData | null): void {
  if (data?.link) openLinkPath(data.link);
}

/** Shows each push message as a notification, and opens its screen when it is tapped. */
export function useNotifications(): void {
  const { t } = useTranslation();
  const toast = useToast();
  const { push, notifications } = useDeviceServices();

  const showMessage = useEffectEvent(async (message: PushMessage) => {
    const showToast = () => toast.showInfo(message.title);
    if ((await notifications.getPermission()) === 'granted') {
      await notifications.show(message, t('alerts.channelName')).catch(showToast);
    } else {
      showToast();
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

  useEffect(() => onSessionEnd(notifications.dismissAll), [notifications]);
}
