import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, useToast } from '@/components';
import { useDeviceAuthentication } from '@/screens/AppLock/hooks/useDeviceAuthentication';
import { setPreferences, usePreferences } from '@/stores';

const MINUTE_MS = 60_000;
const TIMEOUT_MINUTES = [0, 1, 5, 15];
const OFF = 'off';

export function AppLockRow() {
  const { t } = useTranslation();
  const toast = useToast();
  const timeoutMs = usePreferences((preferences) => preferences.appLockTimeoutMs);
  const { method, authenticate } = useDeviceAuthentication();

  const timeoutOptions = TIMEOUT_MINUTES.map((count) => ({
    value: String(count * MINUTE_MS),
    label: count === 0 ? t('appLock.immediately') : t('appLock.afterMinutes', { count }),
    disabled: method === null,
  }));

  async function selectTimeout(value: string) {
    // A phone without a screen lock cannot authenticate, and can only switch the lock off.
    if (method === null || (await authenticate())) {
      setPreferences({ appLockTimeoutMs: value === OFF ? null : Number(value) });
    } else {
      toast.showError(t('appLock.notChanged'));
    }
  }

  return (
    <ChoiceRow
      icon={LockKeyhole}
      title={t('appLock.setting')}
      subtitle={t(method === null ? 'appLock.needsScreenLock' : 'appLock.description')}
      options={[{ value: OFF, label: t('profile.off') }, ...timeoutOptions]}
      value={timeoutMs === null ? OFF : String(timeoutMs)}
      onChange={selectTimeout}
    />
  );
}
