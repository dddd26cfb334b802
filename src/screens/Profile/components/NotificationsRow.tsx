import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SettingsRow, Sheet, Switch } from '@/components';
import { useDeviceServices } from '@/core/device';
import { useForegroundValue } from '@/core/device/useForegroundValue';

interface NotificationsRowProps {
  isEmailEnabled: boolean;
  onEmailChange: (isEnabled: boolean) => void;
}

export function NotificationsRow({ isEmailEnabled, onEmailChange }: NotificationsRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('profile.notifications.title');
  const emailTitle = t('profile.notifications.email');

  return (
    <>
      <SettingsRow icon={Bell} title={title} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <PermissionRow />
        <ListRow
          title={emailTitle}
          subtitle={t('profile.notifications.emailDescription')}
          trailing={
            <Switch label={emailTitle} value={isEmailEnabled} onValueChange={onEmailChange} />
          }
        />
      </Sheet>
    </>
  );
}

/** After the first prompt, only the system's settings can change the permission. */
function PermissionRow() {
  const { t } = useTranslation();
  const { notifications, system } = useDeviceServices();
  const [permission, setPermission] = useForegroundValue(notifications.getPermission);
  const title = t('profile.notifications.phone');

  async function changePermission() {
    if (permission === 'undetermined') {
      setPermission(await notifications.requestPermission());
    } else {
      await system.openSettings();
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={t(
        `profile.notifications.${permission === 'denied' ? 'denied' : 'phoneDescription'}`,
      )}
      trailing={
        <Switch label={title} value={permission === 'granted'} onValueChange={changePermission} />
      }
    />
  );
}
