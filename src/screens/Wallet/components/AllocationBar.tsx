import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePriceSnapshot } from '@/core/money';
import { useAssets } from '@/core/query/assets';
import { type Balance, CASH_SYMBOL } from '@/core/query/balances';
import { useIsOffline } from '@/stores';
import { useTheme } from '@/theme';
import { joinClasses, useFormatter } from '@/utils';
import { getAllocation } from '../allocation';

export function AllocationBar({ balances }: { balances: Balance[] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { colors } = useTheme();
  const assets = useAssets().data;
  const isOffline = useIsOffline();
  const segments = getAllocation(balances, usePriceSnapshot());
  const shares = segments.map(
    ({ symbol, share }) => `${symbol ?? t('wallet.otherAssets')} ${format.percent(share)}`,
  );

  function getColor(symbol: string | null): string {
    if (symbol === CASH_SYMBOL) return colors.up;
    return assets?.find((asset) => asset.symbol === symbol)?.color ?? colors.muted;
  }

  if (segments.length === 0) return <View className="mt-3 h-2 rounded-full bg-raised" />;
  return (
    <View
      accessible
      role="img"
      aria-label={t('wallet.allocation', { shares: shares.join(', ') })}
      className={joinClasses('mt-3 h-2 flex-row gap-[3px]', isOffline && 'opacity-40')}
    >
      {segments.map(({ symbol, share }) => (
        <View
          key={symbol}
          className="min-w-2 rounded-full"
          style={{ flex: share * 100, backgroundColor: getColor(symbol) }}
        />
      ))}
    </View>
  );
}
