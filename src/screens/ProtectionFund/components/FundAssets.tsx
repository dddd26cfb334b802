import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinLogo, ListRow, SectionHeader } from '@/components';
import { useBalancesByValue, useDisplayFiat, useUsdValue } from '@/core/money';
import { useAsset } from '@/core/query/assets';
import { type Balance, CASH_SYMBOL } from '@/core/query/balances';
import { useFormatter } from '@/utils';

export function FundAssets({ balances }: { balances: Balance[] }) {
  const { t } = useTranslation();
  const sortedBalances = useBalancesByValue(balances);
  if (balances.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('reserves.assets')} />
      {sortedBalances.map((balance) => (
        <FundAssetRow key={balance.symbol} balance={balance} />
      ))}
    </View>
  );
}

/** Unlike `HoldingRow`, it stays readable while the user's own balances are hidden. */
function FundAssetRow({ balance: { symbol, available } }: { balance: Balance }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { formatFiat } = useDisplayFiat();
  const name = useAsset(symbol)?.name ?? symbol;
  const usdValue = useUsdValue(symbol, available);
  const isCash = symbol === CASH_SYMBOL;

  return (
    <ListRow
      accessible
      leading={<CoinLogo symbol={symbol} />}
      title={isCash ? t('components.cash') : name}
      subtitle={isCash ? t('components.cashCurrency') : format.coin(available, symbol)}
      value={formatFiat(usdValue)}
    />
  );
}
