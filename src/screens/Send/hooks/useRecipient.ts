import { useEffect, useEffectEvent, useState } from 'react';
import type { AssetNetworkSelection } from '@/components';
import type { Schemas } from '@/core/api';
import { useParsedAddress } from '@/core/query/transfers';
import { useDebouncedValue } from '@/utils/useDebouncedValue';

const CHECK_DELAY_MS = 300;

interface RecipientOptions {
  initial?: { address?: string; memo?: string | null };
  onParse?: (parsed: Schemas['ParsedAddress']) => void;
}

interface MemoInput {
  text: string;
  /** The address that supplied `text`. A typed memo has none. */
  address?: string;
}

export type Recipient = ReturnType<typeof useRecipient>;

/**
 * The address and memo fields. The server checks the text after a pause in typing. A payment URI
 * is then replaced by its address and selects its coin and network, and `onParse` gets its fields.
 */
export function useRecipient(
  selection: AssetNetworkSelection,
  { initial, onParse }: RecipientOptions,
) {
  const { symbol, asset, network } = selection;
  const [addressText, setAddressText] = useState(initial?.address ?? '');
  const [memoInput, setMemoInput] = useState<MemoInput>({ text: initial?.memo ?? '' });
  const address = addressText.trim();
  // One address's memo would credit a stranger's account at another address.
  const memoText = (memoInput.address ?? address) === address ? memoInput.text : '';
  const memo = network?.memoKind ? memoText.trim() : '';
  const debouncedAddress = useDebouncedValue(address, CHECK_DELAY_MS);
  const debouncedMemo = useDebouncedValue(memo, CHECK_DELAY_MS);
  // Until a network is chosen, the text is read only to learn whether it names one.
  const networkId = network?.network ?? asset?.networks[0];
  const parseQuery = useParsedAddress(
    networkId && address !== '' && address === debouncedAddress
      ? { network: networkId, symbol, text: address, allowOtherNetwork: true }
      : undefined,
  );
  const parsed = network || parseQuery.data?.network ? parseQuery.data : undefined;
  const error = network ? parseQuery.error : null;

  function fillDestination(fields: { address: string; memo: string | null }) {
    setAddressText(fields.address);
    setMemoInput({ text: fields.memo ?? '', address: fields.address });
  }

  const fillFields = useEffectEvent((fields: Schemas['ParsedAddress']) => {
    selection.selectAsset(fields.symbol ?? symbol, fields.network ?? networkId);
    if (fields.memo === null) setAddressText(fields.address);
    else fillDestination(fields);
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
    setMemoText: (text: string) => setMemoInput({ text }),
    fillDestination,
    destination,
    /** The address is valid, and the user has stopped typing. */
    isChecked: isValid && memo === debouncedMemo,
    isChecking: network !== undefined && address !== '' && !isValid && !error,
    error,
  };
}
