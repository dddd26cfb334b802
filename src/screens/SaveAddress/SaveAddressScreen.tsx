import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  AssetNetworkSelector,
  Banner,
  Button,
  DiscardGuard,
  Screen,
  TextField,
  useAssetNetworkSelection,
  useToast,
} from '@/components';
import { MAX_ADDRESS_LABEL_LENGTH, useSaveAddress } from '@/core/query/addressBook';
import { getCurrentError } from '@/core/query/getCurrentError';
import type { RootScreenProps } from '@/navigation/types';
import { RecipientFields } from '@/screens/Send/components/RecipientFields';
import { useRecipient } from '@/screens/Send/hooks/useRecipient';
import { getFieldErrors } from '@/screens/Send/sendErrors';
import { useIsOffline } from '@/stores';

const DEFAULT_SYMBOL = 'BTC';

export function SaveAddressScreen({ route, navigation }: RootScreenProps<'SaveAddress'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const saving = useSaveAddress();
  const initial = route.params ?? {};
  const selection = useAssetNetworkSelection(initial.symbol ?? DEFAULT_SYMBOL, initial.network);
  const { network } = selection;
  const recipient = useRecipient(selection, { initial });
  const [label, setLabel] = useState('');

  const request =
    network && label.trim() !== '' && recipient.addressText !== '' && !recipient.isChecking
      ? { label, network: network.network, ...recipient.destination }
      : undefined;
  const errors = getFieldErrors(recipient.error ?? getCurrentError(saving, request));
  const hasInput = label !== '' || recipient.addressText !== (initial.address ?? '');

  function saveAddress() {
    if (!request) return;
    Keyboard.dismiss();
    saving.mutate(request, {
      onSuccess() {
        toast.showSuccess(t('addressBook.saved'));
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      title={t('addressBook.newTitle')}
      className="gap-4"
      footer={
        <Button
          label={t('addressBook.save')}
          disabled={isOffline || !request}
          loading={saving.isPending}
          onPress={saveAddress}
        />
      }
    >
      <AssetNetworkSelector selection={selection} />
      <RecipientFields recipient={recipient} network={network} errors={errors} />
      <TextField
        label={t('addressBook.label')}
        placeholder={t('addressBook.labelPlaceholder')}
        value={label}
        maxLength={MAX_ADDRESS_LABEL_LENGTH}
        onChangeText={setLabel}
      />
      {errors.form && <Banner tone="down" message={errors.form} />}
      <DiscardGuard hasUnsavedInput={hasInput && !saving.isPending && !saving.isSuccess} />
    </Screen>
  );
}
