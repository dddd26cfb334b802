import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, HoldingRow, Sheet, Switch, Text } from '@/components';
import { getUsdValue, useBalancesByValue, useDisplayFiat, usePriceSnapshot } from '@/core/money';
import { type Balance, getTotalAmount } from '@/core/query/balances';
import { setPreferences, useIsOffline, usePreferences } from '@/stores';
import { HoldingDetail } from './HoldingDetail';

const SMALL_BALANCE_USD = 1;

export function CoinList({ balances }: { balances: Balance[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFiat } = useDisplayFiat();
  const isOffline = useIsOffline();
  const prices = usePriceSnapshot();
  const hidesSmallBalances = usePreferences((state) => state.hidesSmallBalances);
  const [selectedSymbol, setSelectedSymbol] = useState<string>();
  const [isDetailOpen, setIsDetailOpen] = useState(false);
  const selectedBalance = balances.find(({ symbol }) => symbol === selectedSymbol);
  const closeDetail = () => setIsDetailOpen(false);

  // A coin without a price has an unknown value, so it is never hidden.
  const isSmall = (balance: Balance) =>
    getUsdValue(prices, balance.symbol, getTotalAmount(balance))?.lt(SMALL_BALANCE_USD) ?? false;
  const visibleBalances = useBalancesByValue(balances).filter(
    (balance) => !hidesSmallBalances || !isSmall(balance),
  );

  if (balances.length === 0) {
    return (
      <EmptyState
        icon={Wallet}
        title={t('wallet.empty.title')}
        message={t('wallet.empty.message')}
        action={{
          label: t('wallet.empty.action'),
          disabled: isOffline,
          onPress: () => navigation.navigate('LiteOrder', { side: 'buy' }),
        }}
      />
    );
  }

  return (
    <View className="mb-3">
      {visibleBalances.map((balance) => (
        <HoldingRow
          key={balance.symbol}
          balance={balance}
          onPress={() => {
            setSelectedSymbol(balance.symbol);
            setIsDetailOpen(true);
          }}
        />
      ))}
      {balances.some(isSmall) && (
        <View className="flex-row items-center gap-3">
          <Text variant="label" tone="muted" className="flex-1">
            {t('wallet.hideBelow', { amount: formatFiat(SMALL_BALANCE_USD, { trim: true }) })}
          </Text>
          <Switch
            label={t('wallet.hideSmall')}
            value={hidesSmallBalances}
            onValueChange={(value) => setPreferences({ hidesSmallBalances: value })}
          />
        </View>
      )}
      <Sheet visible={isDetailOpen} onClose={closeDetail}>
        {selectedBalance && (
          <HoldingDetail
            balance={selectedBalance}
            onNavigate={(screenName) => {
              closeDetail();
              navigation.navigate(screenName, { symbol: selectedBalance.symbol });
            }}
            onSelectEarnProduct={(productId) => {
              closeDetail();
              navigation.navigate('EarnSubscribe', { productId });
            }}
          />
        )}
      </Sheet>
    </View>
  );
}
