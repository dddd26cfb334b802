import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { useTranslation } from 'react-i18next';
import { FeesRow } from './FeesRow';
import { ProfileRow, ProfileSection } from './ProfileSection';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ProfileSection title={t('profile.sections.account')}>
      <ProfileRow
        icon={ShieldCheck}
        title={t('profile.identity')}
        onPress={() => navigation.navigate('VerifyIdentity')}
      />
      <ProfileRow
        icon={CreditCard}
        title={t('paymentMethods.title')}
        onPress={() => navigation.navigate('PaymentMethods')}
      />
      <ProfileRow
        icon={BookUser}
        title={t('addressBook.title')}
        onPress={() => navigation.navigate('AddressBook')}
      />
      <ProfileRow
        icon={Umbrella}
        title={t('reserves.fund.title')}
        onPress={() => navigation.navigate('ProtectionFund')}
      />
      <FeesRow />
    </ProfileSection>
  );
}
