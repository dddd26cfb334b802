import BookUser from 'lucide-react-native/icons/book-user';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, QueryState, Screen } from '@/components';
import { useAddressBook } from '@/core/query/addressBook';
import { useSecurityStatus } from '@/core/query/security';
import type { RootScreenProps } from '@/navigation/types';
import { useIsOffline } from '@/stores';
import { SavedAddressRow } from './components/SavedAddressRow';

export function AddressBookScreen({ navigation }: RootScreenProps<'AddressBook'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const addressBookQuery = useAddressBook();
  const isAllowlistOn = useSecurityStatus().data?.allowlistEnabled;

  return (
    <Screen
      title={t('addressBook.title')}
      onRefresh={addressBookQuery.refetch}
      footer={
        <Button
          icon={Plus}
          label={t('addressBook.add')}
          disabled={isOffline}
          onPress={() => navigation.navigate('SaveAddress')}
        />
      }
    >
      {isAllowlistOn && (
        <Banner tone="brand" message={t('addressBook.allowlist')} className="mb-2" />
      )}
      <QueryState
        query={addressBookQuery}
        empty={
          <EmptyState
            icon={BookUser}
            title={t('addressBook.empty.title')}
            message={t('addressBook.empty.message')}
            className="grow"
          />
        }
      >
        {(entries) => entries.map((entry) => <SavedAddressRow key={entry.id} entry={entry} />)}
      </QueryState>
    </Screen>
  );
}
