import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { useAlerts } from '@/core/query/alerts';
import type { Asset } from '@/core/query/assets';
import { AlertSheet } from './AlertSheet';

/** Opens a coin's alert sheet. It is filled while the coin has an active alert. */
export function AlertBell({ asset: { symbol, name } }: { asset: Asset }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasAlert = useAlerts().data?.some((alert) => alert.active && alert.symbol === symbol);

  return (
    <>
      <IconButton
        icon={Bell}
        label={t('alerts.openSheet', { name })}
        tone={hasAlert ? 'brand' : undefined}
        filled={hasAlert}
        onPress={() => setIsSheetVisible(true)}
      />
      <AlertSheet
        symbol={symbol}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
