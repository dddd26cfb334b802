import DollarSign from 'lucide-react-native/icons/dollar-sign';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { resolveApiUrl } from '@/core/api';
import { useAsset } from '@/core/query/assets';
import { CASH_SYMBOL } from '@/core/query/balances';
import { useIsOffline } from '@/stores';
import { joinClasses } from '@/utils';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** A coin's logo in a circle, or its initials when it has none or the image fails to load. */
export function CoinLogo({ symbol, size = 40 }: { symbol: string; size?: number }) {
  const logoUrl = useAsset(symbol)?.logoUrl;
  const isOffline = useIsOffline();
  const [failedUrl, setFailedUrl] = useState<string>();
  const dimensions = { width: size, height: size };

  if (symbol === CASH_SYMBOL) {
    return <IconBadge icon={DollarSign} tone={isOffline ? 'muted' : 'up'} size={size} />;
  }
  return (
    <View
      aria-hidden
      className={joinClasses(
        'items-center justify-center overflow-hidden rounded-full bg-raised',
        isOffline ? 'opacity-50' : 'opacity-100',
      )}
      style={dimensions}
    >
      {logoUrl && logoUrl !== failedUrl ? (
        <Image
          source={{ uri: resolveApiUrl(logoUrl) }}
          style={dimensions}
          onError={() => setFailedUrl(logoUrl)}
        />
      ) : (
        <Text
          weight="semibold"
          tone="muted"
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size }}
        >
          {symbol.slice(0, 2)}
        </Text>
      )}
      <View className="absolute inset-0 rounded-full border border-text/10" />
    </View>
  );
}
