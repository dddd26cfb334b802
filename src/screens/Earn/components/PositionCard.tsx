import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Card, CoinLogo, ListRow, ProgressBar, Text } from '@/components';
import { useBalanceMask, useMoneyActions } from '@/core/money';
import type { EarnPosition } from '@/core/query/earn';
import { getServerNow } from '@/core/serverClock';
import { useFormatter } from '@/utils';
import { getProgress } from '../progress';
import { RedeemSheet } from './RedeemSheet';

export function PositionCard({ position }: { position: EarnPosition }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const mask = useBalanceMask();
  const { isEnabled, isOffline } = useMoneyActions();
  const [isRedeeming, setIsRedeeming] = useState(false);

  const { symbol, status, maturesAt, nextInterestAt, redeemingUntil } = position;
  const isActive = status === 'active';
  const formatAmount = (amount: string) => mask(format.coin(amount, symbol));
  const principal = formatAmount(isActive ? position.amount : position.redeemingAmount);

  function describeStatus(): string {
    if (!isActive) {
      return redeemingUntil
        ? t('earn.position.redeeming', { time: format.shortDateTime(redeemingUntil) })
        : t('earn.position.closed');
    }
    if (maturesAt) {
      return position.canRedeem
        ? t('earn.position.matured')
        : t('earn.position.locked', { date: format.shortDate(maturesAt) });
    }
    return t('earn.position.flexible', { time: nextInterestAt && format.time(nextInterestAt) });
  }

  return (
    <Card padding="rows" testID="earn-position" className="gap-2.5 pb-3.5 pt-1.5">
      <ListRow
        leading={<CoinLogo symbol={symbol} size={32} />}
        title={principal}
        titleTone={isOffline ? 'muted' : 'text'}
        subtitle={describeStatus()}
        trailing={
          isActive && (
            <Button
              variant={maturesAt && position.canRedeem ? 'primary' : 'secondary'}
              size="small"
              label={t('earn.redeem.action')}
              aria-label={t('earn.redeem.actionLabel', { amount: principal })}
              disabled={!isEnabled || !position.canRedeem}
              onPress={() => setIsRedeeming(true)}
            />
          )
        }
        className="-mb-2"
      />
      <ProgressBar
        progress={getProgress(position, getServerNow())}
        label={t(`earn.position.progress.${isActive ? position.type : 'redeeming'}`)}
        tone={isActive ? 'brand' : 'warning'}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text
          variant="label"
          weight="medium"
          tone={isOffline || position.accrued === '0' ? 'muted' : 'up'}
        >
          {t('earn.position.earned', { amount: formatAmount(position.accrued) })}
        </Text>
        <Text variant="label" tone="muted">
          {t('earn.aprValue', { rate: format.percent(position.apr) })}
        </Text>
      </View>
      {isActive && redeemingUntil && (
        <Banner
          tone="muted"
          message={t('earn.position.partlyRedeeming', {
            amount: formatAmount(position.redeemingAmount),
            time: format.shortDateTime(redeemingUntil),
          })}
        />
      )}
      {position.owed !== '0' && (
        <Banner message={t('earn.position.owed', { amount: formatAmount(position.owed) })} />
      )}
      <RedeemSheet
        position={position}
        visible={isRedeeming}
        onClose={() => setIsRedeeming(false)}
      />
    </Card>
  );
}
