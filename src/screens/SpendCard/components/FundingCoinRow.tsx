import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetPicker, Card, CoinLogo, ListRow } from '@/components';
import { useBalanceMask, useDisplayFiat, useUsdValue } from '@/core/money';
import type { Asset } from '@/core/query/assets';
import { useAvailableAmount, useHeldBalances } from '@/core/query/balances';
import { useFormatter } from '@/utils';

/** Offered even to a user who holds none of them. */
const COMMON_SYMBOLS = ['USDT', 'USDC', 'BTC', 'ETH'];

interface FundingCoinRowProps {
  symbol: string;
  disabled: boolean;
  onSelect: (symbol: string) => void;
}

export function FundingCoinRow({ symbol, disabled, onSelect }: FundingCoinRowProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const mask = useBalanceMask();
  const { formatBalance } = useDisplayFiat();
  const balances = useHeldBalances().data;
  const usdValue = useUsdValue(symbol, useAvailableAmount(symbol));
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const findAvailable = (asset: Asset) =>
    balances?.find((balance) => balance.symbol === asset.symbol)?.available;
  const isOffered = (asset: Asset) =>
    asset.tradable &&
    ([symbol, ...COMMON_SYMBOLS].includes(asset.symbol) || findAvailable(asset) !== undefined);
  const describeAvailable = (amount: string) =>
    t('spendCard.funding.available', { amount: mask(amount) });

  return (
    <Card padding="rows">
      <ListRow
        chevron
        leading={<CoinLogo symbol={symbol} size={32} />}
        title={t('spendCard.funding.paysWith', { symbol })}
        subtitle={describeAvailable(formatBalance(balances && usdValue))}
        disabled={disabled}
        onPress={() => setIsPickerVisible(true)}
      />
      <AssetPicker
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('spendCard.funding.title')}
        value={symbol}
        filter={isOffered}
        getDescription={(asset) =>
          describeAvailable(format.coin(findAvailable(asset) ?? 0, asset.symbol))
        }
        onSelect={onSelect}
      />
    </Card>
  );
}
