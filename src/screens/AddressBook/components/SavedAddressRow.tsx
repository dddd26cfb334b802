import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow, Sheet } from '@/components';
import { getErrorMessage } from '@/core/api';
import { type SavedAddress, useDeleteAddress } from '@/core/query/addressBook';
import { describeSavedAddress } from '../describeSavedAddress';
import { LabelAvatar } from './LabelAvatar';
import { SavedAddressEditor } from './SavedAddressEditor';

export function SavedAddressRow({ entry }: { entry: SavedAddress }) {
  const { t } = useTranslation();
  const deletion = useDeleteAddress();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete'>();

  function closeSheet() {
    setOpenSheet(undefined);
    deletion.reset();
  }

  return (
    <>
      <ListRow
        leading={<LabelAvatar label={entry.label} />}
        title={entry.label}
        subtitle={describeSavedAddress(entry)}
        chevron
        onPress={() => setOpenSheet('edit')}
      />
      <Sheet visible={openSheet === 'edit'} onClose={closeSheet} title={entry.label}>
        <SavedAddressEditor
          entry={entry}
          onSaved={closeSheet}
          onDelete={() => setOpenSheet('delete')}
        />
      </Sheet>
      <ConfirmSheet
        visible={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('addressBook.delete.title', { label: entry.label })}
        message={t('addressBook.delete.message')}
        confirmLabel={t('addressBook.delete.confirm')}
        destructive
        loading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(entry.id)}
      />
    </>
  );
}
