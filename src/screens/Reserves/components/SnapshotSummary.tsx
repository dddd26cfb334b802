import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Card, DetailRow, Divider, SectionHeader, Text } from '@/components';
import type { Schemas } from '@/core/api';
import { useFormatter } from '@/utils';

export function SnapshotSummary({ snapshot }: { snapshot: Schemas['ReserveSnapshot'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const shortfallCount = snapshot.assets.filter(({ status }) => status === 'shortfall').length;
  const hasUnknownHoldings = snapshot.assets.some(({ status }) => status === 'unknown');

  return (
    <View className="gap-3">
      <Text tone="muted">{t('reserves.intro')}</Text>
      {shortfallCount > 0 && (
        <Banner tone="down" message={t('reserves.shortfall', { count: shortfallCount })} />
      )}
      <Card padding="details">
        <DetailRow label={t('reserves.takenAt')} value={format.dateTime(snapshot.takenAt)} />
        <Divider className="my-1" />
        <View accessible className="gap-1 py-2">
          <Text tone="muted">{t('reserves.rootHash')}</Text>
          <Text variant="label" weight="medium" selectable>
            {snapshot.rootHash.match(/.{8}/g)?.join(' ')}
          </Text>
        </View>
      </Card>
      {hasUnknownHoldings && <Banner tone="muted" message={t('reserves.unknownNote')} />}
      <SectionHeader title={t('reserves.assets')} />
    </View>
  );
}
