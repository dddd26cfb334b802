import { useTranslation } from 'react-i18next';
import { Divider, QueryState, Sheet, type SheetControlProps, SkeletonRows } from '@/components';
import { useAlerts } from '@/core/query/alerts';
import { AlertForm } from './AlertForm';
import { AlertRow } from './AlertRow';
import { PermissionBanner } from './PermissionBanner';

/** Sets an alert on one coin, and lists the coin's alerts. */
export function AlertSheet({ symbol, ...sheetProps }: SheetControlProps & { symbol: string }) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('alerts.sheet.title')} {...sheetProps}>
      <AlertForm symbol={symbol} />
      <PermissionBanner className="mt-3" />
      <CoinAlerts symbol={symbol} />
    </Sheet>
  );
}

function CoinAlerts({ symbol }: { symbol: string }) {
  const { t } = useTranslation();
  const alertsQuery = useAlerts();
  const coinAlerts = alertsQuery.data?.filter((alert) => alert.symbol === symbol);
  if (coinAlerts?.length === 0) return null;

  return (
    <>
      <Divider className="mb-1 mt-4" />
      <QueryState
        query={alertsQuery}
        skeleton={<SkeletonRows count={1} />}
        errorMessage={t('alerts.loadError')}
      >
        {() => coinAlerts?.map((alert) => <AlertRow key={alert.id} alert={alert} />)}
      </QueryState>
    </>
  );
}
