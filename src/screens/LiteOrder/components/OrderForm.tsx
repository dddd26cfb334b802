import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountEntry, type ButtonProps, Divider, FundingRow } from '@/components';
import { getErrorMessage } from '@/core/api';
import { useFundingSource, useMoneyActions } from '@/core/money';
import type { Asset } from '@/core/query/assets';
import { CASH_SYMBOL, useSpendableCash } from '@/core/query/balances';
import { getCurrentError } from '@/core/query/getCurrentError';
import { type QuoteRequest, type TimedQuote, useCreateQuote } from '@/core/query/quotes';
import { useUser } from '@/core/query/user';
import { useFormatter } from '@/utils';
import { useAddCardAction } from '../hooks/useAddCardAction';
import { useOrderAmount } from '../hooks/useOrderAmount';
import type { Side } from '../orderAmounts';
import { AssetRow } from './AssetRow';
import { QuoteSheet } from './QuoteSheet';

interface OrderFormProps {
  side: Side;
  asset: Asset;
  /** The coins that the picker offers. */
  choices: Asset[];
  initialUsd?: string;
  onSelectAsset: (symbol: string) => void;
  onPlaced: (orderId: string) => void;
}

export function OrderForm({
  side,
  asset,
  choices,
  initialUsd,
  onSelectAsset,
  onPlaced,
}: OrderFormProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const addCardAction = useAddCardAction();
  const { isEnabled } = useMoneyActions();
  const fees = useUser().data?.feeSchedule;
  const source = useFundingSource(side === 'sell' ? CASH_SYMBOL : undefined);
  const hasCash = useSpendableCash().gt(0);
  const needsCard = side === 'buy' && !source.isLoading && source.cards.length === 0 && !hasCash;
  const isPaidByCard = needsCard || (side === 'buy' && source.card !== undefined);
  const feeRate = (isPaidByCard ? fees?.cardRate : fees?.takerRate) ?? '0';
  const amount = useOrderAmount({ side, asset, feeRate, isPaidByCard, initialUsd });

  const createQuote = useCreateQuote();
  const [quote, setQuote] = useState<TimedQuote>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const request: QuoteRequest = {
    side,
    symbol: asset.symbol,
    paymentMethodId: source.card?.id,
    ...amount.request,
  };
  const quoteError = getCurrentError(createQuote, request);

  function requestQuote() {
    createQuote.mutate(request, {
      onSuccess: (newQuote) => {
        setQuote(newQuote);
        setIsSheetVisible(true);
      },
      onError: () => setIsSheetVisible(false),
    });
  }

  const reviewAction: ButtonProps = {
    label: t('liteOrder.review'),
    disabled: !isEnabled || !amount.request || source.isLoading,
    loading: createQuote.isPending,
    onPress: requestQuote,
  };
  const cardRate = side === 'buy' ? fees?.cardRate : fees?.takerRate;

  return (
    <>
      <AmountEntry
        showsPrices
        title={t(`liteOrder.${side}.title`, { name: asset.name })}
        action={needsCard ? addCardAction : reviewAction}
        {...amount.entry}
        error={quoteError ? getErrorMessage(quoteError) : amount.entry.error}
      >
        <AssetRow side={side} asset={asset} choices={choices} onSelect={onSelectAsset} />
        <Divider />
        <FundingRow
          source={source}
          allowCash={!needsCard}
          title={t(`liteOrder.${side}.source`)}
          cardDescription={cardRate && t('liteOrder.feeRate', { rate: format.rate(cardRate) })}
        />
      </AmountEntry>
      {quote && (
        <QuoteSheet
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          quote={quote}
          isRefreshing={createQuote.isPending}
          onRefresh={requestQuote}
          onPlaced={onPlaced}
        />
      )}
    </>
  );
}
