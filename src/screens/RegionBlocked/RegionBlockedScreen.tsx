import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Button, IconBadge, Screen, Text } from '@/components';
import type { RootScreenProps } from '@/navigation/types';

export function RegionBlockedScreen({ navigation, route }: RootScreenProps<'RegionBlocked'>) {
  const { t } = useTranslation();

  return (
    <Screen
      className="items-center justify-center gap-3 pb-12"
      footer={
        <Button label={t('auth.blocked.close')} variant="secondary" onPress={navigation.popToTop} />
      }
    >
      <IconBadge icon={MapPinOff} tone="warning" size={88} />
      <Text role="heading" variant="title" className="mt-3 text-center">
        {t('auth.blocked.title')}
      </Text>
      <Text tone="muted" className="text-center">
        {t(`auth.blocked.${route.params.cause}`)}
      </Text>
    </Screen>
  );
}
