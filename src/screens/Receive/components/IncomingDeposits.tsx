import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ConfirmationProgress, IconBadge, ListRow } from '@/components';
import { isTransferOpen, useRecentDeposits } from '@/core/query/transfers';
import { getServerNow } from '@/core/serverClock';
import { useFormatter } from '@/utils';

const RECENT_WINDOW_MS = 60 * 60_000;

/** The deposits that await confirmations, and those of the last hour that have arrived. */
export function IncomingDeposits({ symbol }: { symbol: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const [recentSinceMs] = useState(() => getServerNow() - RECENT_WINDOW_MS);
  const deposits = (useRecentDeposits(symbol).data ?? []).filter(
    (deposit) =>
      isTransferOpen(deposit) ||
      (deposit.status === 'confirmed' && Date.parse(deposit.createdAt) > recentSinceMs),
  );

  return deposits.map((deposit) => {
    const isOpen = isTransferOpen(deposit);
    return (
      <Card key={deposit.id} padding="rows">
        <ListRow
          leading={
            <IconBadge
              icon={isOpen ? ArrowDownLeft : Check}
              tone={isOpen ? 'warning' : 'up'}
              size={32}
            />
          }
          title={t(`transfer.stages.${isOpen ? 'receiving' : 'received'}.title`, {
            amount: format.coin(deposit.amount, symbol),
          })}
          subtitle={
            isOpen ? (
              <View className="pb-1.5">
                <ConfirmationProgress transfer={deposit} />
              </View>
            ) : (
              format.time(deposit.createdAt)
            )
          }
          chevron
          onPress={() => navigation.navigate('Transfer', { id: deposit.id })}
        />
      </Card>
    );
  });
}
