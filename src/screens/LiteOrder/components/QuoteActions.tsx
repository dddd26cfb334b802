import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, ProgressBar, Text } from '@/components';
import { getErrorMessage, hasErrorCode, isRefusal } from '@/core/api';
import type { TimedQuote } from '@/core/query/quotes';
import { useIsOffline } from '@/stores';
import { useCountdown } from '@/utils/useCountdown';

interface QuoteActionsProps {
  quote: TimedQuote;
  /** Why confirming this quote failed. */
  error: Error | null;
  isConfirming: boolean;
  isRefreshing: boolean;
  onConfirm: () => void;
  onRefresh: () => void;
}

/** The countdown, and Confirm or the way on after an expiry or a failure. */
export function QuoteActions({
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
  const countdownKey = isExpired ? 'liteOrder.expired' : 'liteOrder.heldFor';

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
            {t(isConfirming ? 'liteOrder.placing' : countdownKey)}
          </Text>
          {!isExpired && !isConfirming && (
            <Text variant="label" weight="semibold" tone="brand">
              {t('liteOrder.seconds', { seconds: Math.ceil(remainingMs / 1000) })}
            </Text>
          )}
        </View>
        <View aria-hidden={isConfirming} className={isConfirming ? 'opacity-0' : 'opacity-100'}>
          <ProgressBar progress={remainingMs / quote.validForMs} label={t('liteOrder.heldFor')} />
        </View>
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
