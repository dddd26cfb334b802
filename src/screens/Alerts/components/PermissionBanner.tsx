import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import { useDeviceServices } from '@/core/device';
import { useNotificationPermission } from '@/core/push/useNotificationPermission';

/** Renders only while the notification permission is denied. */
export function PermissionBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  if (useNotificationPermission().status !== 'denied') return null;

  return (
    <Banner
      icon={BellOff}
      message={t('alerts.permissionDenied.message')}
      action={{ label: t('alerts.permissionDenied.action'), onPress: system.openSettings }}
      className={className}
    />
  );
}
