import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet, ListRow, Sheet, shortenAddress, Text, tintClasses } from '@/components';
import { getErrorMessage } from '@/core/api';
import { type SavedAddress, useDeleteAddress } from '@/core/query/addressBook';
import { joinClasses } from '@/utils';
import { SavedAddressEditor } from './SavedAddressEditor';

export function describeSavedAddress({ networkName, address }: SavedAddress): string {
  return `${networkName} · ${shortenAddress(address)}`;
}

export function LabelAvatar({ label }: { label: string }) {
  return (
    <View
      aria-hidden
      className={joinClasses(
        'h-10 w-10 items-center justify-center rounded-full',
        tintClasses.brand,
      )}
    >
      <Text variant="heading" tone="brand" allowFontScaling={false}>
        {[...label][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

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
