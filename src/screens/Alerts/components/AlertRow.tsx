import Trash from 'lucide-react-native/icons/trash';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet, IconBadge, IconButton, ListRow, Switch, useToast } from '@/components';
import { getErrorMessage } from '@/core/api';
import { type PriceAlert, useDeleteAlert, useSwitchAlert } from '@/core/query/alerts';
import { useIsOffline } from '@/stores';
import { useFormatter, useIsNarrowWindow } from '@/utils';
import { useTargetFormatter } from '../hooks/useTargetFormatter';

const marks = {
  above: { icon: TrendingUp, tone: 'up' },
  below: { icon: TrendingDown, tone: 'down' },
} as const;

export function AlertRow({ alert }: { alert: PriceAlert }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const toast = useToast();
  const isOffline = useIsOffline();
  const isNarrow = useIsNarrowWindow();
  const switchAlert = useSwitchAlert(alert.id);
  const deleteAlert = useDeleteAlert();
  const [isConfirming, setIsConfirming] = useState(false);

  const { symbol, direction, triggeredAt } = alert;
  const price = useTargetFormatter()(alert.target);
  const description = t(`alerts.description.${direction}`, { symbol, price });
  const status = triggeredAt
    ? t('alerts.status.reached', { date: format.shortDate(triggeredAt) })
    : t(alert.active ? 'alerts.status.active' : 'alerts.status.off');

  return (
    <>
      <ListRow
        leading={!isNarrow && <IconBadge {...marks[direction]} />}
        title={t(`alerts.target.${direction}`, { price })}
        subtitle={status}
        trailing={
          <View className="-mr-3 flex-row items-center">
            <Switch
              label={description}
              value={switchAlert.isPending ? switchAlert.variables : alert.active}
              disabled={isOffline}
              onValueChange={(active) => {
                if (switchAlert.isPending) return;
                switchAlert.mutate(active, {
                  onError: (error) => toast.showError(getErrorMessage(error)),
                });
              }}
            />
            <IconButton
              icon={Trash}
              iconSize={18}
              tone="muted"
              label={t('alerts.delete.label', { alert: description })}
              disabled={isOffline}
              onPress={() => {
                deleteAlert.reset();
                setIsConfirming(true);
              }}
            />
          </View>
        }
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('alerts.delete.title')}
        message={description}
        confirmLabel={t('alerts.delete.confirm')}
        destructive
        loading={deleteAlert.isPending}
        error={deleteAlert.error ? getErrorMessage(deleteAlert.error) : undefined}
        onConfirm={() => deleteAlert.mutate(alert.id)}
      />
    </>
  );
}
