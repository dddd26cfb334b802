import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Button, FeatureHero, Screen } from '@/components';
import type { RootScreenProps } from '@/navigation/types';

export function RegionBlockedScreen({ navigation, route }: RootScreenProps<'RegionBlocked'>) {
  const { t } = useTranslation();

  return (
    <Screen
      className="pb-12"
      footer={
        <Button label={t('auth.blocked.close')} variant="secondary" onPress={navigation.popToTop} />
      }
    >
      <FeatureHero
        icon={MapPinOff}
        tone="warning-fill"
        title={t('auth.blocked.title')}
        message={t(`auth.blocked.${route.params.cause}`)}
      />
    </Screen>
  );
}
