import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetPicker, CoinLogo, ListRow, PriceText } from '@/components';
import type { Asset } from '@/core/query/assets';
import { getAvailableAmount, useBalances } from '@/core/query/balances';
import { useFormatter } from '@/utils';
import type { Side } from '../orderAmounts';

interface AssetRowProps {
  side: Side;
  asset: Asset;
  choices: Asset[];
  onSelect: (symbol: string) => void;
}

export function AssetRow({ side, asset, choices, onSelect }: AssetRowProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const balances = useBalances().data;
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function describeAvailable({ symbol }: Asset): string {
    const available = getAvailableAmount(balances, symbol);
    return t('components.funding.available', { amount: format.coin(available, symbol) });
  }

  return (
    <>
      <ListRow
        chevron
        leading={<CoinLogo symbol={asset.symbol} size={32} />}
        title={asset.name}
        subtitle={
          side === 'sell' ? (
            describeAvailable(asset)
          ) : (
            <PriceText symbol={asset.symbol} variant="label" weight="regular" tone="muted" />
          )
        }
        onPress={() => setIsPickerVisible(true)}
      />
      <AssetPicker
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        value={asset.symbol}
        filter={(candidate) => choices.includes(candidate)}
        getDescription={side === 'sell' ? describeAvailable : undefined}
        onSelect={onSelect}
      />
    </>
  );
}
