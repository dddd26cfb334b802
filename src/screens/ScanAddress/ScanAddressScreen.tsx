import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button, EmptyState, Screen, Text } from '@/components';
import { useDeviceServices } from '@/core/device';
import { useCameraPermission } from '@/core/device/useCameraPermission';
import type { RootScreenProps } from '@/navigation/types';

const VIEWFINDER_SIZE = 220;
const VIEWFINDER_PATH =
  'M2 22V12A10 10 0 0 1 12 2h10M78 2h10a10 10 0 0 1 10 10v10M98 78v10a10 10 0 0 1-10 10H78M22 98H12A10 10 0 0 1 2 88V78';

/** Passes the scanned text to `returnTo`, which replaces this screen if it is not in the stack. */
export function ScanAddressScreen({ route, navigation }: RootScreenProps<'ScanAddress'>) {
  const { t } = useTranslation();
  const { camera, haptics, system } = useDeviceServices();
  const permission = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const isFinished = useRef(false);
  const isDenied = permission === 'denied';
  const isUnusable = isDenied || hasFailed;
  const cause = isDenied ? 'denied' : 'failed';

  function finishScan(scannedText?: string) {
    // The camera keeps reporting codes during the closing transition.
    if (isFinished.current) return;
    isFinished.current = true;
    haptics.trigger('selection');
    navigation.popTo(route.params.returnTo, { scannedText }, { merge: true });
  }

  return (
    <Screen
      title={t('send.scan.title')}
      className="gap-4"
      footer={
        <Button
          variant={isUnusable ? 'primary' : 'secondary'}
          icon={Keyboard}
          label={t('send.scan.enterManually')}
          onPress={() => finishScan()}
        />
      }
    >
      {isUnusable ? (
        <EmptyState
          icon={CameraOff}
          title={t(`send.scan.${cause}.title`)}
          message={t(`send.scan.${cause}.message`)}
          action={{
            variant: 'secondary',
            label: t(isDenied ? 'send.scan.openSettings' : 'components.error.retry'),
            onPress: isDenied ? system.openSettings : () => setHasFailed(false),
          }}
          className="grow"
        />
      ) : (
        <>
          <View className="min-h-[260px] grow items-center justify-center overflow-hidden rounded-card bg-[black]">
            {permission === 'granted' && (
              <camera.QrScanner
                style={StyleSheet.absoluteFill}
                onScan={finishScan}
                onError={() => setHasFailed(true)}
              />
            )}
            <View aria-hidden>
              <Svg width={VIEWFINDER_SIZE} height={VIEWFINDER_SIZE} viewBox="0 0 100 100">
                <Path
                  d={VIEWFINDER_PATH}
                  fill="none"
                  stroke="white"
                  strokeWidth={1.8}
                  strokeLinecap="round"
                />
              </Svg>
            </View>
          </View>
          <Text tone="muted" className="text-center">
            {t('send.scan.hint')}
          </Text>
        </>
      )}
    </Screen>
  );
}
