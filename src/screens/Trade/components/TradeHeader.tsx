import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  AssetPicker,
  CoinLogo,
  getChangeTone,
  Icon,
  ModeToggle,
  Text,
  useIsPriceGreyed,
} from '@/components';
import { formatPair } from '@/core/query/trading';
import { countDecimals } from '@/core/trading/orderRules';
import { setPreferences, usePrice } from '@/stores';
import { useFormatter, useIsNarrowWindow } from '@/utils';

interface TradeHeaderProps {
  symbol: string;
  tickSize: string | undefined;
}

export function TradeHeader({ symbol, tickSize }: TradeHeaderProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View className="min-h-14 flex-row items-center justify-between gap-2 px-gutter py-1">
      <Pressable
        role="button"
        aria-label={t('trade.pair.current', { pair: formatPair(symbol) })}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-touch shrink flex-row items-center gap-2.5 active:opacity-60"
      >
        {!isNarrow && <CoinLogo symbol={symbol} size={28} />}
        <View className="shrink">
          <View className="flex-row items-center gap-1">
            <Text variant="heading" numberOfLines={1} className="shrink">
              {formatPair(symbol)}
            </Text>
            <Icon icon={ChevronDown} size={16} />
          </View>
          <Ticker symbol={symbol} tickSize={tickSize} />
        </View>
      </Pressable>
      <ModeToggle />
      <AssetPicker
        visible={isPickerOpen}
        title={t('trade.pair.title')}
        value={symbol}
        filter={(asset) => asset.tradable}
        getDescription={(asset) => formatPair(asset.symbol)}
        onSelect={(tradeSymbol) => setPreferences({ tradeSymbol })}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

function Ticker({ symbol, tickSize }: TradeHeaderProps) {
  const format = useFormatter();
  const price = usePrice(symbol);
  const tone = useIsPriceGreyed(symbol) ? 'muted' : getChangeTone(price?.change24h);
  const decimals = tickSize === undefined ? undefined : countDecimals(tickSize);

  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text variant="caption" tone={tone}>
        {format.number(price?.price, { decimals })}
      </Text>
      <Text variant="caption" tone={tone}>
        {format.change(price?.change24h)}
      </Text>
    </View>
  );
}
