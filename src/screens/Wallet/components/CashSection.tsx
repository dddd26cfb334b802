import { useNavigation } from '@react-navigation/native';
import BanknoteArrowDown from 'lucide-react-native/icons/banknote-arrow-down';
import BanknoteArrowUp from 'lucide-react-native/icons/banknote-arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DetailRow, HoldingRow } from '@/components';
import { useBalanceMask } from '@/core/money';
import { type Balance, CASH_SYMBOL, useBalance, useSpendableCash } from '@/core/query/balances';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';

const ZERO_BALANCE: Balance = {
  symbol: CASH_SYMBOL,
  available: '0',
  locked: '0',
  earning: '0',
  averageCost: null,
};

export function CashSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const mask = useBalanceMask();
  const isOffline = useIsOffline();
  const balance = useBalance(CASH_SYMBOL) ?? ZERO_BALANCE;
  const hasCash = useSpendableCash().gt(0);

  return (
    <View className="mb-5">
      <HoldingRow balance={balance} />
      {(['available', 'locked'] as const).map((part) => (
        <DetailRow
          key={part}
          label={t(`wallet.parts.${part}`)}
          value={mask(format.balance(balance[part]))}
        />
      ))}
      <View className="mt-3 flex-row gap-2">
        <Button
          variant="secondary"
          icon={BanknoteArrowDown}
          label={t('cash.deposit.title')}
          disabled={isOffline}
          onPress={() => navigation.navigate('Cash', { direction: 'deposit' })}
          className="flex-1"
        />
        <Button
          variant="secondary"
          icon={BanknoteArrowUp}
          label={t('cash.withdrawal.title')}
          disabled={isOffline || !hasCash}
          onPress={() => navigation.navigate('Cash', { direction: 'withdrawal' })}
          className="flex-1"
        />
      </View>
    </View>
  );
}
