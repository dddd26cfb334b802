import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { findSavedAddress, useAddressBook } from '@/core/query/addressBook';
import type { Transfer } from '@/core/query/transfers';

/** Renders nothing when the recipient is already in the address book. */
export function SaveRecipientButton({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { symbol, network, address, memo } = transfer;
  const entries = useAddressBook().data;
  if (!entries || findSavedAddress(entries, transfer)) return null;

  return (
    <IconButton
      icon={BookmarkPlus}
      label={t('addressBook.save')}
      onPress={() => navigation.navigate('SaveAddress', { symbol, network, address, memo })}
    />
  );
}
