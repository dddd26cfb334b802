import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '@/core/device';
import { useForegroundValue } from '@/core/device/useForegroundValue';
import { unlockApp } from '@/stores/appLock';

/** Prompts for biometrics or the passcode. A success unlocks the app. */
export function useDeviceAuthentication() {
  const { t } = useTranslation();
  const { biometrics } = useDeviceServices();
  const [method] = useForegroundValue(biometrics.getMethod);
  const { mutateAsync, isPending, data } = useMutation({
    mutationFn: () =>
      biometrics.authenticate({ title: t('appLock.prompt'), cancelLabel: t('components.cancel') }),
    onSuccess: (isAuthenticated) => {
      if (isAuthenticated) unlockApp();
    },
  });

  return { method, authenticate: mutateAsync, isPending, hasFailed: data === false };
}
