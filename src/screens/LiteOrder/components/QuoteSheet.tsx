import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CoinLogo,
  FittedText,
  OrderBreakdown,
  Sheet,
  type SheetControlProps,
  Text,
} from '@/components';
import { useDeviceServices } from '@/core/device';
import { type TimedQuote, useConfirmQuote } from '@/core/query/quotes';
import { useFormatter } from '@/utils';
import { QuoteActions } from './QuoteActions';

/** An order fails when the price has moved by more than this fraction. */
const MAX_PRICE_MOVE = '0.01';

interface QuoteSheetProps extends SheetControlProps {
  quote: TimedQuote;
  isRefreshing: boolean;
  onRefresh: () => void;
  onPlaced: (orderId: string) => void;
}

export function QuoteSheet({
  quote,
  isRefreshing,
  onRefresh,
  onPlaced,
  ...sheetProps
}: QuoteSheetProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { haptics } = useDeviceServices();
  const confirmQuote = useConfirmQuote();
  const { side, symbol } = quote;
  const isFirm = Big(quote.feeRate).gte(MAX_PRICE_MOVE);

  function placeOrder() {
    confirmQuote.mutate(quote, {
      onSuccess: (order) => {
        haptics.trigger(order.status === 'failed' ? 'error' : 'success');
        sheetProps.onClose();
        onPlaced(order.id);
      },
    });
  }

  return (
    <Sheet dismissible={!confirmQuote.isPending} {...sheetProps}>
      <View className="items-center pb-2">
        <CoinLogo symbol={symbol} size={52} />
        <Text variant="label" tone="muted" className="mt-2.5">
          {t(`liteOrder.${side}.quoteLabel`)}
        </Text>
        <FittedText variant="title" className="text-center">
          {format.coin(quote.coinAmount, symbol)}
        </FittedText>
      </View>
      <OrderBreakdown {...quote} />
      <Text variant="caption" tone="muted" className="mb-3">
        {t(isFirm ? 'liteOrder.firmPrice' : 'liteOrder.floatingPrice', {
          tolerance: format.rate(quote.feeRate),
          limit: format.rate(MAX_PRICE_MOVE),
        })}
      </Text>
      <QuoteActions
        quote={quote}
        error={confirmQuote.variables?.id === quote.id ? confirmQuote.error : null}
        isConfirming={confirmQuote.isPending}
        isRefreshing={isRefreshing}
        onConfirm={placeOrder}
        onRefresh={onRefresh}
      />
    </Sheet>
  );
}
