import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Button, Logo, Text } from '@/components';
import { useSignOut } from '@/core/query/auth';
import { useBackButton } from '@/utils/useBackButton';
import { useDeviceAuthentication } from './hooks/useDeviceAuthentication';

const METHOD_ICONS = { face: ScanFace, fingerprint: FingerprintPattern, passcode: LockKeyhole };

export function AppLockScreen({ isInBackground }: { isInBackground: boolean }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { method, authenticate, isPending, hasFailed } = useDeviceAuthentication();
  const signOut = useSignOut();
  const hasPrompted = useRef(false);

  // The press would otherwise reach the covered screen.
  useBackButton(true, BackHandler.exitApp);

  // Only once: a cancelled passcode prompt also returns an Android app to the foreground.
  useEffect(() => {
    if (!isInBackground && !hasPrompted.current) {
      hasPrompted.current = true;
      Keyboard.dismiss();
      authenticate();
    }
  }, [isInBackground, authenticate]);

  return (
    <View
      aria-modal
      className="absolute inset-0 bg-background px-gutter"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="flex-1 items-center justify-center gap-2">
        <Logo size={72} />
        <Text role="heading" variant="title" className="mt-3 text-center">
          {t('appLock.title')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('appLock.message')}
        </Text>
      </View>
      <View className="gap-3 py-3">
        {hasFailed && <Banner message={t(method ? 'appLock.failed' : 'appLock.noScreenLock')} />}
        <Button
          label={t('appLock.unlock')}
          icon={METHOD_ICONS[method ?? 'passcode']}
          loading={isPending}
          onPress={authenticate}
        />
        <Button
          label={t('profile.signOut')}
          variant="ghost"
          loading={signOut.isPending}
          onPress={signOut.mutate}
        />
      </View>
    </View>
  );
}
