import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  CoinLogo,
  FittedText,
  OrderBreakdown,
  ProgressBar,
  Sheet,
  type SheetControlProps,
  Text,
} from '@/components';
import { getErrorMessage, hasErrorCode, isRefusal } from '@/core/api';
import { useDeviceServices } from '@/core/device';
import { type TimedQuote, useConfirmQuote } from '@/core/query/quotes';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';
import { useCountdown } from '@/utils/useCountdown';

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
  const isFirm = Number(quote.feeRate) >= Number(MAX_PRICE_MOVE);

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

interface QuoteActionsProps extends Pick<QuoteSheetProps, 'quote' | 'isRefreshing' | 'onRefresh'> {
  /** Why confirming this quote failed. */
  error: Error | null;
  isConfirming: boolean;
  onConfirm: () => void;
}

function QuoteActions({
  quote,
  error,
  isConfirming,
  isRefreshing,
  onConfirm,
  onRefresh,
}: QuoteActionsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const countdownMs = useCountdown(quote.deadlineMs);
  const isRefusedAsExpired = hasErrorCode(error, 'quote_expired');
  const remainingMs = isRefusedAsExpired ? 0 : countdownMs;
  const isExpired = remainingMs === 0 && !isConfirming;

  // The order may exist, and repeating the request returns it even after the quote has expired.
  if (error && !isRefusal(error)) {
    return (
      <View className="gap-3">
        <Banner message={t('liteOrder.outcomeUnknown')} />
        <Button label={t('components.error.retry')} disabled={isOffline} onPress={onConfirm} />
      </View>
    );
  }

  return (
    <View className="gap-3">
      {error && !isRefusedAsExpired && <Banner tone="down" message={getErrorMessage(error)} />}
      <View className="gap-2">
        <View className="flex-row justify-between gap-3">
          <Text variant="label" tone={isExpired ? 'warning' : 'muted'} className="shrink">
            {t(isExpired ? 'liteOrder.expired' : 'liteOrder.heldFor')}
          </Text>
          {!isExpired && (
            <Text variant="label" weight="semibold" tone="brand">
              {t('liteOrder.seconds', { seconds: Math.ceil(remainingMs / 1000) })}
            </Text>
          )}
        </View>
        <ProgressBar progress={remainingMs / quote.validForMs} label={t('liteOrder.heldFor')} />
      </View>
      <View className="flex-row gap-2">
        <Button
          label={t('liteOrder.confirm')}
          variant={isExpired ? 'secondary' : 'primary'}
          disabled={isExpired || isOffline}
          loading={isConfirming}
          onPress={onConfirm}
          className="flex-1"
        />
        {isExpired && (
          <Button
            icon={RefreshCw}
            label={t('liteOrder.refresh')}
            disabled={isOffline}
            loading={isRefreshing}
            onPress={onRefresh}
            className="flex-1"
          />
        )}
      </View>
    </View>
  );
}
