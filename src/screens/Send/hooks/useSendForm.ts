import { useAssetNetworkSelection } from '@/components';
import { useAvailableAmount } from '@/core/query/balances';
import { getCurrentError } from '@/core/query/getCurrentError';
import { type SendRequest, usePreviewSend, useRecipientPreview } from '@/core/query/transfers';
import { useFormatter } from '@/utils';
import { useRecipient } from './useRecipient';
import { useSendAmount } from './useSendAmount';

export function useSendForm(initialSymbol: string) {
  const format = useFormatter();
  const selection = useAssetNetworkSelection(initialSymbol);
  const { symbol, asset, network } = selection;

  const recipient = useRecipient(selection, {
    onParse(parsed) {
      if (parsed.amount !== null) amount.setText(format.input(parsed.amount));
      else if (parsed.symbol !== null && parsed.symbol !== symbol) amount.setText('');
    },
  });
  const target = network && { symbol, network: network.network, ...recipient.destination };
  const previewQuery = useRecipientPreview(recipient.isChecked ? target : undefined);
  const fee = previewQuery.data?.fee ?? network?.withdrawFee ?? '0';

  const amount = useSendAmount({
    symbol,
    decimals: asset?.decimals ?? 0,
    available: useAvailableAmount(symbol),
    fee,
  });

  /** The amount and the memo that were meant for one coin must not carry over to another. */
  function selectAsset(newSymbol: string) {
    if (newSymbol === symbol) return;
    amount.setText('');
    recipient.setMemoText('');
    selection.selectAsset(newSymbol);
  }

  const request: SendRequest | undefined =
    target && amount.value !== undefined && target.address !== '' && !recipient.isChecking
      ? { ...target, amount: amount.value }
      : undefined;
  const review = usePreviewSend();

  return {
    selection: { ...selection, selectAsset },
    recipient,
    amount,
    fee,
    preview: previewQuery.data,
    /** Undefined until the form is complete. */
    request,
    review,
    error: recipient.error ?? previewQuery.error ?? getCurrentError(review, request),
  };
}
