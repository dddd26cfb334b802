import { useTranslation } from 'react-i18next';
import { useBalanceMask, useDisplayFiat, useUsdValue } from '@/core/money';
import { useAsset } from '@/core/query/assets';
import { type Balance, CASH_SYMBOL, getTotalAmount } from '@/core/query/balances';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';
import { CoinLogo } from './CoinLogo';
import { ListRow } from './ListRow';
import { ChangeText, useIsPriceGreyed } from './PriceText';
import { Text } from './Text';

interface HoldingRowProps {
  balance: Balance;
  onPress?: () => void;
}

/** One balance, coin or cash, with its live value. It respects the hide-balance preference. */
export function HoldingRow({ balance, onPress }: HoldingRowProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const mask = useBalanceMask();
  const isOffline = useIsOffline();
  const { symbol } = balance;
  const name = useAsset(symbol)?.name ?? symbol;
  const isCash = symbol === CASH_SYMBOL;
  const amount = getTotalAmount(balance);

  return (
    <ListRow
      testID={`holding-${symbol}`}
      leading={<CoinLogo symbol={symbol} />}
      title={isCash ? t('components.cash') : name}
      titleTone={isOffline ? 'muted' : 'text'}
      subtitle={isCash ? t('components.cashCurrency') : mask(format.coin(amount, symbol))}
      value={<HoldingValue balance={balance} />}
      subvalue={isCash ? undefined : <ChangeText symbol={symbol} />}
      onPress={onPress}
    />
  );
}

function HoldingValue({ balance }: { balance: Balance }) {
  const { formatBalance } = useDisplayFiat();
  const mask = useBalanceMask();
  const usdValue = useUsdValue(balance.symbol, getTotalAmount(balance));

  return (
    <Text weight="semibold" tone={useIsPriceGreyed(balance.symbol) ? 'muted' : 'text'}>
      {mask(formatBalance(usdValue))}
    </Text>
  );
}
