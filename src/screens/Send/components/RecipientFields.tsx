import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressField, MemoField } from '@/components';
import type { TransferNetwork } from '@/core/query/transfers';
import { useAddressScanner } from '@/screens/ScanAddress/useAddressScanner';
import type { Recipient } from '../hooks/useRecipient';

interface RecipientFieldsProps {
  recipient: Recipient;
  network: TransferNetwork | undefined;
  errors: { address?: string; memo?: string };
  hint?: string;
}

export function RecipientFields({ recipient, network, errors, hint }: RecipientFieldsProps) {
  const { t } = useTranslation();
  const openScanner = useAddressScanner(recipient.setAddressText);
  // Every prefix of an address is invalid, so errors wait while it is typed key by key.
  const [isTyping, setIsTyping] = useState(false);

  return (
    <>
      <AddressField
        label={t('transfer.address')}
        value={recipient.addressText}
        onChangeText={(text) => {
          setIsTyping(text.length === recipient.addressText.length + 1);
          recipient.setAddressText(text);
        }}
        onBlur={() => setIsTyping(false)}
        onScan={openScanner}
        hint={!network && recipient.addressText !== '' ? t('send.needsNetwork') : hint}
        error={isTyping ? undefined : errors.address}
      />
      {network?.memoKind && (
        <MemoField
          memoKind={network.memoKind}
          value={recipient.memoText}
          onChangeText={recipient.setMemoText}
          error={errors.memo}
        />
      )}
    </>
  );
}
