import { useTranslation } from 'react-i18next';
import { type Asset, useAssets } from '@/core/query/assets';
import { useIsNarrowWindow } from '@/utils';
import { CoinLogo } from './CoinLogo';
import { OptionSheet } from './OptionSheet';
import { PriceText } from './PriceText';
import { QueryState } from './QueryState';
import type { SheetControlProps } from './Sheet';

interface AssetPickerProps extends SheetControlProps {
  /** The selected symbol. */
  value?: string;
  onSelect: (symbol: string) => void;
  filter?: (asset: Asset) => boolean;
  /** Replaces the symbol under a coin's name, for example with the available amount. */
  getDescription?: (asset: Asset) => string;
  title?: string;
}

export function AssetPicker({ filter, getDescription, title, ...props }: AssetPickerProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const assets = useAssets();
  const options = (assets.data ?? [])
    .filter((asset) => filter?.(asset) ?? true)
    .map((asset) => ({
      value: asset.symbol,
      label: asset.name,
      description: getDescription?.(asset) ?? asset.symbol,
      leading: <CoinLogo symbol={asset.symbol} />,
      detail: isNarrow ? undefined : <PriceText symbol={asset.symbol} />,
    }));

  return (
    <OptionSheet
      title={title ?? t('components.chooseCoin')}
      searchPlaceholder={t('components.searchCoins')}
      options={options}
      empty={<QueryState query={assets}>{() => null}</QueryState>}
      {...props}
    />
  );
}
