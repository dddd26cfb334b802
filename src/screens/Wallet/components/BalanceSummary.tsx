import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components';
import { useBalanceMask, useDisplayFiat, useTotalUsdValue } from '@/core/money';
import type { Balance } from '@/core/query/balances';
import { useIsOffline } from '@/stores';
import { joinClasses, useIsNarrowWindow } from '@/utils';

export const BALANCE_PARTS = ['available', 'locked', 'earning'] as const;

export function BalanceSummary({ balances }: { balances: Balance[] }) {
  const isNarrow = useIsNarrowWindow();

  return (
    <Card
      className={joinClasses(
        'mt-4 gap-x-3 gap-y-1',
        !isNarrow && 'flex-row flex-wrap justify-between',
      )}
    >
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
  const isNarrow = useIsNarrowWindow();
  const usdValue = useTotalUsdValue(balances, (balance) => balance[part]);

  return (
    <View
      accessible
      testID={`total-${part}`}
      className={isNarrow ? 'flex-row flex-wrap items-center justify-between' : 'gap-0.5'}
    >
      <Text variant="label" tone="muted">
        {t(`wallet.parts.${part}`)}
      </Text>
      <Text weight="semibold" tone={isOffline ? 'muted' : 'text'}>
        {mask(formatBalance(usdValue))}
      </Text>
    </View>
  );
}
