import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  AssetPicker,
  CoinLogo,
  Icon,
  LiveFigure,
  ModeToggle,
  StalePriceMark,
  Text,
  useChangeTone,
} from '@/components';
import { formatPair } from '@/core/query/trading';
import { countDecimals } from '@/core/trading/orderRules';
import { setPreferences } from '@/stores';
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
            <Text
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              className="shrink"
            >
              {formatPair(symbol)}
            </Text>
            <Icon icon={ChevronDown} size={16} />
          </View>
          <StalePriceMark symbol={symbol}>
            <Ticker symbol={symbol} tickSize={tickSize} />
          </StalePriceMark>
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
  const decimals = tickSize === undefined ? undefined : countDecimals(tickSize);
  const formatPrice = (price: string | undefined) => format.number(price, { decimals });

  return (
    <Text
      variant="caption"
      weight="medium"
      maxFontSizeMultiplier={1.1}
      tone={useChangeTone(symbol)}
    >
      <LiveFigure symbol={symbol} field="price" formatValue={formatPrice} />
      {' · '}
      <LiveFigure symbol={symbol} field="change24h" formatValue={format.change} />
    </Text>
  );
}
