import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { useTranslation } from 'react-i18next';
import { SettingsRow, SettingsSection } from '@/components';
import { FeesRow } from './FeesRow';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SettingsSection title={t('profile.sections.account')}>
      <SettingsRow
        icon={ShieldCheck}
        title={t('profile.identity')}
        onPress={() => navigation.navigate('VerifyIdentity')}
      />
      <SettingsRow
        icon={CreditCard}
        title={t('paymentMethods.title')}
        onPress={() => navigation.navigate('PaymentMethods')}
      />
      <SettingsRow
        icon={BookUser}
        title={t('addressBook.title')}
        onPress={() => navigation.navigate('AddressBook')}
      />
      <SettingsRow
        icon={Umbrella}
        title={t('reserves.fund.title')}
        onPress={() => navigation.navigate('ProtectionFund')}
      />
      <FeesRow />
    </SettingsSection>
  );
}
