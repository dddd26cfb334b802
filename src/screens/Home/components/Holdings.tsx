import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HoldingRow, SectionHeader } from '@/components';
import { useBalancesByValue } from '@/core/money';
import { type Balance, CASH_SYMBOL } from '@/core/query/balances';

export function Holdings({ balances }: { balances: Balance[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coins = useBalancesByValue(balances).filter(({ symbol }) => symbol !== CASH_SYMBOL);
  const cash = balances.find(({ symbol }) => symbol === CASH_SYMBOL);

  return (
    <View className="mt-1.5">
      <SectionHeader
        title={t('home.yourCoins')}
        action={{
          label: t('common.tabs.Wallet'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Wallet' }),
        }}
        className="-mb-1"
      />
      {coins.map((balance) => (
        <HoldingRow
          key={balance.symbol}
          balance={balance}
          onPress={() => navigation.navigate('AssetDetail', { symbol: balance.symbol })}
        />
      ))}
      {cash && (
        <HoldingRow
          balance={cash}
          onPress={() => navigation.navigate('Cash', { direction: 'deposit' })}
        />
      )}
    </View>
  );
}
