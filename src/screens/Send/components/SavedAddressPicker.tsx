import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AssetNetworkSelection,
  Button,
  IconButton,
  OptionSheet,
  QueryState,
  SkeletonRows,
  Text,
} from '@/components';
import { useAddressBook } from '@/core/query/addressBook';
import { LabelAvatar } from '@/screens/AddressBook/components/LabelAvatar';
import { describeSavedAddress } from '@/screens/AddressBook/describeSavedAddress';
import type { Recipient } from '../hooks/useRecipient';

interface SavedAddressPickerProps {
  selection: AssetNetworkSelection;
  recipient: Recipient;
}

/** Offers the saved addresses on the coin's networks. A choice also selects its network. */
export function SavedAddressPicker({ selection, recipient }: SavedAddressPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addressBookQuery = useAddressBook();
  const [isOpen, setIsOpen] = useState(false);
  const entries = (addressBookQuery.data ?? []).filter(({ network }) =>
    selection.asset?.networks.includes(network),
  );

  function selectEntry(id: string) {
    const entry = entries.find((candidate) => candidate.id === id);
    if (!entry) return;
    selection.selectNetwork(entry.network);
    recipient.fillDestination(entry);
  }

  return (
    <>
      <IconButton icon={BookUser} label={t('addressBook.title')} onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('addressBook.title')}
        options={entries.map((entry) => ({
          value: entry.id,
          label: entry.label,
          description: describeSavedAddress(entry),
          leading: <LabelAvatar label={entry.label} />,
        }))}
        onSelect={selectEntry}
        footer={
          <>
            <QueryState query={addressBookQuery} skeleton={<SkeletonRows count={2} />}>
              {() =>
                entries.length === 0 && (
                  <Text tone="muted">
                    {t('send.noSavedAddresses', { symbol: selection.symbol })}
                  </Text>
                )
              }
            </QueryState>
            <Button
              variant="secondary"
              label={t('addressBook.manage')}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate('AddressBook');
              }}
              className="mt-4"
            />
          </>
        }
      />
    </>
  );
}
