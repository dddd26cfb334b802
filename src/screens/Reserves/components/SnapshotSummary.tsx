import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Card, CopyRow, DetailRow, SectionHeader, Text } from '@/components';
import type { Schemas } from '@/core/api';
import { useFormatter } from '@/utils';
import { FigureHeadline } from './FigureHeadline';

export function SnapshotSummary({ snapshot }: { snapshot: Schemas['ReserveSnapshot'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { assets, rootHash, takenAt } = snapshot;
  const countAssets = (status: Schemas['ReserveAsset']['status']) =>
    assets.filter((asset) => asset.status === status).length;
  const shortfallCount = countAssets('shortfall');

  return (
    <View className="gap-3">
      <FigureHeadline
        icon={shortfallCount > 0 ? ShieldAlert : ShieldCheck}
        tone={shortfallCount > 0 ? 'down' : 'brand'}
        label={t('reserves.coveredAssets')}
        figure={t('reserves.coveredCount', {
          covered: countAssets('covered'),
          total: assets.length,
        })}
        message={t('reserves.intro')}
      />
      {shortfallCount > 0 && (
        <Banner tone="down" message={t('reserves.shortfall', { count: shortfallCount })} />
      )}
      <Card padding="details">
        <DetailRow label={t('reserves.takenAt')} value={format.shortDateTime(takenAt)} />
        <CopyRow label={t('reserves.rootHash')} value={rootHash} copyLabel={t('components.copy')}>
          <Text variant="label" weight="medium">
            {rootHash.match(/.{8}/g)?.join(' ')}
          </Text>
        </CopyRow>
      </Card>
      <View className="mb-1">
        <SectionHeader title={t('reserves.assets')} />
        {countAssets('unknown') > 0 && (
          <Text variant="label" tone="muted">
            {t('reserves.unknownNote')}
          </Text>
        )}
      </View>
    </View>
  );
}
