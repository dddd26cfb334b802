import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressText, Button, CopyRow, DetailRow, TextField } from '@/components';
import { getErrorMessage } from '@/core/api';
import {
  MAX_ADDRESS_LABEL_LENGTH,
  type SavedAddress,
  useRenameAddress,
} from '@/core/query/addressBook';
import { useIsOffline } from '@/stores';

interface SavedAddressEditorProps {
  entry: SavedAddress;
  onSaved: () => void;
  onDelete: () => void;
}

export function SavedAddressEditor({ entry, onSaved, onDelete }: SavedAddressEditorProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const renaming = useRenameAddress(entry.id);
  const [label, setLabel] = useState(entry.label);

  return (
    <View className="gap-3">
      <View>
        <CopyRow
          label={t('transfer.address')}
          value={entry.address}
          copyLabel={t('transfer.copyAddress')}
        >
          <AddressText address={entry.address} />
        </CopyRow>
        {entry.memo !== null && <DetailRow label={t('transfer.memo.text')} value={entry.memo} />}
        <DetailRow label={t('transfer.network')} value={entry.networkName} />
      </View>
      <TextField
        label={t('addressBook.label')}
        value={label}
        maxLength={MAX_ADDRESS_LABEL_LENGTH}
        onChangeText={setLabel}
        error={renaming.error ? getErrorMessage(renaming.error) : undefined}
      />
      <Button
        label={t('addressBook.rename')}
        disabled={isOffline || label.trim() === '' || label.trim() === entry.label}
        loading={renaming.isPending}
        onPress={() => renaming.mutate(label, { onSuccess: onSaved })}
      />
      <Button
        variant="danger"
        label={t('addressBook.delete.action')}
        disabled={isOffline}
        onPress={onDelete}
      />
    </View>
  );
}
