import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ChangeLine, DetailRow, Divider, Text, useIsPriceGreyed } from '@/components';
import { useBalanceMask, useDisplayFiat, useUsdValue } from '@/core/money';
import { getTotalAmount, useBalance } from '@/core/query/balances';
import { useFormatter } from '@/utils';

/** The user's holding, with its average cost and return. It renders nothing without one. */
export function HoldingCard({ symbol }: { symbol: string }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { formatBalance, formatFiat, formatPrice } = useDisplayFiat();
  const mask = useBalanceMask();
  const balance = useBalance(symbol);
  const amount = balance ? getTotalAmount(balance) : Big(0);
  const usdValue = useUsdValue(symbol, amount);
  const isGreyed = useIsPriceGreyed(symbol);
  if (!balance || amount.eq(0)) return null;

  const cost = amount.times(balance.averageCost ?? 0);
  const gain = usdValue && cost.gt(0) ? Big(usdValue).minus(cost) : undefined;

  return (
    <Card padding="details" className="mt-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-2">
        <View>
          <Text variant="label" tone="muted">
            {t('asset.youOwn')}
          </Text>
          <Text variant="title" tone={isGreyed ? 'muted' : 'text'}>
            {mask(formatBalance(usdValue))}
          </Text>
        </View>
        <Text tone="muted">{mask(format.coin(amount, symbol))}</Text>
      </View>
      {gain && (
        <>
          <Divider className="my-1" />
          <DetailRow label={t('asset.averageCost')} value={formatPrice(balance.averageCost)} />
          <DetailRow
            label={t('asset.totalReturn')}
            value={
              <ChangeLine
                isBalance
                amount={formatFiat(gain, { signed: true })}
                rate={gain.div(cost)}
                tone={isGreyed ? 'muted' : undefined}
              />
            }
          />
        </>
      )}
    </Card>
  );
}
