import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { SettingsRow, SettingsSection } from '@/components';
import { useUser } from '@/core/query/user';

export function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lacksSecondFactor = useUser().data?.twoFactorEnabled === false;

  return (
    <SettingsSection title={t('profile.sections.security')}>
      <SettingsRow
        icon={LockKeyhole}
        title={t('security.title')}
        value={lacksSecondFactor ? t('profile.twoFactorOff') : undefined}
        onPress={() => navigation.navigate('Security')}
      />
      <SettingsRow
        icon={KeyRound}
        title={t('apiKeys.title')}
        onPress={() => navigation.navigate('ApiKeys')}
      />
    </SettingsSection>
  );
}
