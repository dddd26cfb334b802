import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountEntry, type ButtonProps, Divider, FundingRow, useToast } from '@/components';
import { getErrorMessage } from '@/core/api';
import { useFundingSource, useMoneyActions } from '@/core/money';
import type { Asset } from '@/core/query/assets';
import { CASH_SYMBOL, useAvailableAmount } from '@/core/query/balances';
import { type QuoteRequest, type TimedQuote, useCreateQuote } from '@/core/query/quotes';
import { useUser } from '@/core/query/user';
import { useFormatter } from '@/utils';
import { useOrderAmount } from '../hooks/useOrderAmount';
import type { Side } from '../orderAmounts';
import { AssetRow } from './AssetRow';
import { QuoteSheet } from './QuoteSheet';

interface OrderFormProps {
  side: Side;
  asset: Asset;
  /** The coins that the picker offers. */
  choices: Asset[];
  onSelectAsset: (symbol: string) => void;
  onPlaced: (orderId: string) => void;
}

export function OrderForm({ side, asset, choices, onSelectAsset, onPlaced }: OrderFormProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const toast = useToast();
  const navigation = useNavigation();
  const { isEnabled, isOffline } = useMoneyActions();
  const fees = useUser().data?.feeSchedule;
  const source = useFundingSource(side === 'sell' ? CASH_SYMBOL : undefined);
  const hasCash = useAvailableAmount(CASH_SYMBOL).gt(0);
  const isPaidByCard = side === 'buy' && source.card !== undefined;
  const needsCard = side === 'buy' && !source.isLoading && source.cards.length === 0 && !hasCash;
  const feeRate = (isPaidByCard || needsCard ? fees?.cardRate : fees?.takerRate) ?? '0';
  const amount = useOrderAmount({ side, asset, feeRate, isPaidByCard: isPaidByCard || needsCard });

  const createQuote = useCreateQuote();
  const [offer, setOffer] = useState<{ request: QuoteRequest; quote: TimedQuote }>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function requestQuote(request: QuoteRequest) {
    createQuote.mutate(request, {
      onSuccess: (quote) => {
        setOffer({ request, quote });
        setIsSheetVisible(true);
      },
      onError: (error) => toast.showError(getErrorMessage(error)),
    });
  }

  const addCardAction: ButtonProps = {
    label: t('liteOrder.addCardToContinue'),
    disabled: isOffline,
    onPress: () => navigation.navigate('AddCard'),
  };
  const reviewAction: ButtonProps = {
    label: t('liteOrder.review'),
    disabled: !isEnabled || !amount.request || source.isLoading,
    loading: createQuote.isPending,
    onPress: () =>
      requestQuote({
        side,
        symbol: asset.symbol,
        paymentMethodId: source.card?.id,
        ...amount.request,
      }),
  };
  const cardRate = side === 'buy' ? fees?.cardRate : fees?.takerRate;

  return (
    <>
      <AmountEntry
        title={t(`liteOrder.${side}.title`, { name: asset.name })}
        action={needsCard ? addCardAction : reviewAction}
        {...amount.entry}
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
      {offer && (
        <QuoteSheet
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          quote={offer.quote}
          isRefreshing={createQuote.isPending}
          onRefresh={() => requestQuote(offer.request)}
          onPlaced={onPlaced}
        />
      )}
    </>
  );
}
