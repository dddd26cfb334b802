import { useTranslation } from 'react-i18next';
import { CoinLogo, ListRow, Tag, Text } from '@/components';
import type { Schemas } from '@/core/api';
import { useFormatter } from '@/utils';

const statusTones = { covered: 'up', shortfall: 'down', unknown: 'muted' } as const;

export function ReserveRow({ asset }: { asset: Schemas['ReserveAsset'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { symbol, liabilities, holdings, status } = asset;

  return (
    <ListRow
      accessible
      leading={<CoinLogo symbol={symbol} />}
      title={symbol}
      subtitle={
        <Text variant="label" tone="muted">
          {t('reserves.owed', { amount: format.number(liabilities) })}
          {holdings !== null && `\n${t('reserves.held', { amount: format.number(holdings) })}`}
        </Text>
      }
      trailing={<Tag label={t(`reserves.status.${status}`)} tone={statusTones[status]} />}
    />
  );
}
