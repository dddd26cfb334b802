import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useBalanceMask, useDisplayFiat, useTotalUsdValue } from '@/core/money';
import { type Balance, getTotalAmount } from '@/core/query/balances';
import { setPreferences, useIsOffline, usePreferences } from '@/stores';
import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { Text } from './Text';

interface TotalBalanceProps {
  balances: readonly Balance[];
  /** A USD value to show instead of the live total, while a chart is scrubbed. */
  pastValue?: string;
  centered?: boolean;
}

/** The live value of all balances, under a label that hides and shows every balance. */
export function TotalBalance({ balances, pastValue, centered = false }: TotalBalanceProps) {
  const { t } = useTranslation();
  const { formatBalance } = useDisplayFiat();
  const mask = useBalanceMask();
  const liveValue = useTotalUsdValue(balances, getTotalAmount);
  const isOffline = useIsOffline();
  const isHidden = usePreferences((state) => state.isBalanceHidden);

  return (
    <View className={centered ? 'items-center' : 'items-start'}>
      <Pressable
        role="button"
        aria-label={t(isHidden ? 'components.showBalance' : 'components.hideBalance')}
        hitSlop={12}
        onPress={() => setPreferences({ isBalanceHidden: !isHidden })}
        className="flex-row items-center gap-1.5 py-0.5 active:opacity-60"
      >
        <Text variant="label" tone="muted">
          {t('components.totalBalance')}
        </Text>
        <Icon icon={isHidden ? EyeOff : Eye} size={15} tone="muted" />
      </Pressable>
      <FittedText
        testID="total-balance"
        tone={isOffline ? 'muted' : 'text'}
        className={centered ? 'text-center' : 'text-left'}
      >
        {mask(formatBalance(pastValue ?? liveValue))}
      </FittedText>
    </View>
  );
}
