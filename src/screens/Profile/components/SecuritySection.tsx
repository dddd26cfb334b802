import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/core/query/user';
import { ProfileRow, ProfileSection } from './ProfileSection';

export function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lacksSecondFactor = useUser().data?.twoFactorEnabled === false;

  return (
    <ProfileSection title={t('profile.sections.security')}>
      <ProfileRow
        icon={LockKeyhole}
        title={t('security.title')}
        value={lacksSecondFactor ? t('profile.twoFactorOff') : undefined}
        onPress={() => navigation.navigate('Security')}
      />
      <ProfileRow
        icon={KeyRound}
        title={t('apiKeys.title')}
        onPress={() => navigation.navigate('ApiKeys')}
      />
    </ProfileSection>
  );
}
