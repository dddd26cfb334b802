import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Button, FeatureHero, FeatureList, Screen } from '@/components';
import { useIsOffline } from '@/stores';

export function TwoFactorIntro({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <Screen
      title={t('twoFactor.title')}
      className="gap-4"
      footer={<Button label={t('twoFactor.intro.start')} disabled={isOffline} onPress={onStart} />}
    >
      <FeatureHero
        icon={ShieldPlus}
        satelliteIcons={[Smartphone, KeyRound, LogIn]}
        title={t('twoFactor.intro.title')}
        message={t('twoFactor.intro.message')}
      />
      <FeatureList
        items={[
          { icon: Smartphone, text: t('twoFactor.intro.app') },
          { icon: LogIn, text: t('twoFactor.intro.usage') },
          { icon: KeyRound, text: t('twoFactor.intro.recovery') },
        ]}
      />
    </Screen>
  );
}
