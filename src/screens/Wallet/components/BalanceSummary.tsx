import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components';
import { useBalanceMask, useDisplayFiat, useTotalUsdValue } from '@/core/money';
import type { Balance } from '@/core/query/balances';
import { useIsOffline } from '@/stores';

export const BALANCE_PARTS = ['available', 'locked', 'earning'] as const;

export function BalanceSummary({ balances }: { balances: Balance[] }) {
  return (
    <Card className="mt-4 flex-row flex-wrap justify-between gap-x-3 gap-y-2">
      {BALANCE_PARTS.map((part) => (
        <PartTotal key={part} balances={balances} part={part} />
      ))}
    </Card>
  );
}

interface PartTotalProps {
  balances: Balance[];
  part: (typeof BALANCE_PARTS)[number];
}

function PartTotal({ balances, part }: PartTotalProps) {
  const { t } = useTranslation();
  const { formatBalance } = useDisplayFiat();
  const mask = useBalanceMask();
  const isOffline = useIsOffline();
  const usdValue = useTotalUsdValue(balances, (balance) => balance[part]);

  return (
    <View accessible testID={`total-${part}`} className="gap-0.5">
      <Text variant="label" tone="muted">
        {t(`wallet.parts.${part}`)}
      </Text>
      <Text weight="semibold" tone={isOffline ? 'muted' : 'text'}>
        {mask(formatBalance(usdValue))}
      </Text>
    </View>
  );
}
