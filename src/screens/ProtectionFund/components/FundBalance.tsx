import Umbrella from 'lucide-react-native/icons/umbrella';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CoinLogo, FittedText, IconBadge, ListRow, Text } from '@/components';
import type { Schemas } from '@/core/api';
import { useDisplayFiat, useTotalUsdValue } from '@/core/money';
import { getTotalAmount } from '@/core/query/balances';
import { useFormatter } from '@/utils';

export function FundBalance({ fund }: { fund: Schemas['ProtectionFund'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { formatFiat } = useDisplayFiat();
  const totalUsd = useTotalUsdValue(fund.balances, getTotalAmount);

  return (
    <>
      <View className="items-center gap-1 py-2">
        <IconBadge icon={Umbrella} tone="brand" size={64} />
        <Text variant="label" tone="muted" className="mt-3">
          {t('reserves.fund.balance')}
        </Text>
        <FittedText className="text-center">{formatFiat(totalUsd)}</FittedText>
        <Text tone="muted" className="text-center">
          {t('reserves.fund.feeShare', { share: format.rate(fund.feeShare) })}
        </Text>
      </View>
      {fund.balances.length > 1 && (
        <Card padding="rows">
          {fund.balances.map(({ symbol, available }) => (
            <ListRow
              key={symbol}
              accessible
              leading={<CoinLogo symbol={symbol} size={32} />}
              title={symbol}
              value={format.number(available)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
