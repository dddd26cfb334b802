import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useTranslation } from 'react-i18next';
import { Card, CoinLogo, Divider, IconButton, ListRow, PriceText } from '@/components';
import type { PriceAlert } from '@/core/query/alerts';
import { useAsset } from '@/core/query/assets';
import { AlertRow } from './AlertRow';

interface AlertGroupProps {
  symbol: string;
  alerts: PriceAlert[];
  onAdd: () => void;
}

/** One coin's live price and its alerts. */
export function AlertGroup({ symbol, alerts, onAdd }: AlertGroupProps) {
  const { t } = useTranslation();
  const name = useAsset(symbol)?.name ?? symbol;

  return (
    <Card padding="rows" className="mb-3">
      <ListRow
        leading={<CoinLogo symbol={symbol} />}
        title={name}
        subtitle={<PriceText symbol={symbol} variant="label" weight="regular" tone="muted" />}
        trailing={
          <IconButton
            icon={BellPlus}
            iconSize={20}
            tone="brand"
            label={t('alerts.openSheet', { name })}
            onPress={onAdd}
            className="-mr-3"
          />
        }
      />
      <Divider />
      {alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
    </Card>
  );
}
