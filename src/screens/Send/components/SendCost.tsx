import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow, NetworkFeeRow } from '@/components';
import { useDisplayFiat, useUsdValue } from '@/core/money';
import { useFormatter } from '@/utils';

interface SendCostProps {
  symbol: string;
  /** Undefined until the amount is valid. */
  amount: string | undefined;
  fee: string;
}

export function SendCost({ symbol, amount, fee }: SendCostProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { formatFiat } = useDisplayFiat();
  const usdValue = useUsdValue(symbol, amount ?? 0);

  return (
    <View className="-mt-1">
      {amount && usdValue && (
        <DetailRow label={t('activity.detail.value')} value={`≈ ${formatFiat(usdValue)}`} />
      )}
      <NetworkFeeRow fee={fee} symbol={symbol} />
      {amount && (
        <DetailRow label={t('transfer.total')} value={format.coin(Big(amount).plus(fee), symbol)} />
      )}
    </View>
  );
}
