import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, QueryState, Screen } from '@/components';
import { useUser } from '@/core/query/user';
import type { RootScreenProps } from '@/navigation/types';
import { AccountSection } from './components/AccountSection';
import { AccountSummary, AccountSummarySkeleton } from './components/AccountSummary';
import { HelpSection } from './components/HelpSection';
import { LegalSection } from './components/LegalSection';
import { PreferencesSection } from './components/PreferencesSection';
import { SecuritySection } from './components/SecuritySection';
import { SignOutButton } from './components/SignOutButton';

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const userQuery = useUser();

  return (
    <Screen title={t('profile.title')} className="gap-6">
      <QueryState query={userQuery} skeleton={<AccountSummarySkeleton />}>
        {(user) => <AccountSummary user={user} />}
      </QueryState>
      <AccountSection />
      <SecuritySection />
      {userQuery.data && <PreferencesSection user={userQuery.data} />}
      <HelpSection />
      <LegalSection />
      <View className="gap-3">
        <SignOutButton />
        <Button
          label={t('deletion.title')}
          variant="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </Screen>
  );
}
