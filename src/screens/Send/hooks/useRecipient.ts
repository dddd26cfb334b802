import { useEffect, useEffectEvent, useState } from 'react';
import type { Schemas } from '@/core/api';
import { type TransferNetwork, useParsedAddress } from '@/core/query/transfers';
import { useDebouncedValue } from '@/utils/useDebouncedValue';

const CHECK_DELAY_MS = 300;

interface RecipientOptions {
  initial?: { address?: string; memo?: string | null };
  onParse?: (parsed: Schemas['ParsedAddress']) => void;
}

export type Recipient = ReturnType<typeof useRecipient>;

/**
 * The address and memo fields. The server checks the text after a pause in typing; a payment URI
 * is then replaced by its address, and `onParse` receives its other fields.
 */
export function useRecipient(
  network: TransferNetwork | undefined,
  { initial, onParse }: RecipientOptions,
) {
  const [addressText, setAddressText] = useState(initial?.address ?? '');
  const [memoText, setMemoText] = useState(initial?.memo ?? '');
  const address = addressText.trim();
  const memo = network?.memoKind ? memoText.trim() : '';
  const debouncedAddress = useDebouncedValue(address, CHECK_DELAY_MS);
  const debouncedMemo = useDebouncedValue(memo, CHECK_DELAY_MS);
  const hasInput = network !== undefined && address !== '';
  const parseQuery = useParsedAddress(
    hasInput && address === debouncedAddress
      ? { network: network.network, text: address }
      : undefined,
  );
  const parsed = parseQuery.data;

  const fillFields = useEffectEvent((fields: Schemas['ParsedAddress']) => {
    setAddressText(fields.address);
    if (fields.memo !== null) setMemoText(fields.memo);
    onParse?.(fields);
  });

  useEffect(() => {
    if (parsed) fillFields(parsed);
  }, [parsed]);

  const isValid = parsed?.address === address;
  const destination = { address, memo: memo || null };

  return {
    addressText,
    memoText,
    setAddressText,
    setMemoText,
    destination,
    /** The address is valid, and the user has stopped typing. */
    isChecked: isValid && memo === debouncedMemo,
    isChecking: hasInput && !isValid && !parseQuery.error,
    error: parseQuery.error,
  };
}
