import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ImageIcon from 'lucide-react-native/icons/image';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, PageIntro } from '@/components';
import type { Schemas } from '@/core/api';
import { ProfileSection } from '@/screens/Profile/components/ProfileSection';
import { DonationButton } from './DonationButton';
import { RemainingBalances } from './RemainingBalances';

interface BlockerProps {
  blockers: Schemas['DeletionBlockers'];
}

export function BlockerList({ blockers }: BlockerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { balances, nfts } = blockers;

  return (
    <>
      <PageIntro title={t('deletion.blocked.title')} message={t('deletion.blocked.message')} />
      <RemainingBalances balances={balances} />
      <OpenItems blockers={blockers} />
      {nfts.length > 0 && (
        <ProfileSection title={t('deletion.blocked.nfts')}>
          {nfts.map((nft) => (
            <ListRow
              key={nft.id}
              leading={<IconBadge icon={ImageIcon} />}
              title={nft.title}
              subtitle={nft.collection}
              chevron
              onPress={() => navigation.navigate('NftDetail', { id: nft.id })}
            />
          ))}
          <DonationButton
            donation={{ nftIds: nfts.map((nft) => nft.id) }}
            itemLabels={nfts.map((nft) => nft.title)}
          />
        </ProfileSection>
      )}
    </>
  );
}

function OpenItems({ blockers }: BlockerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = [
    { kind: 'orders', icon: ChartCandlestick, count: blockers.openOrderCount },
    { kind: 'transfers', icon: ArrowLeftRight, count: blockers.pendingTransferCount },
    { kind: 'payments', icon: CreditCard, count: blockers.pendingPaymentCount },
  ] as const;
  const openItems = items.filter(({ count }) => count > 0);
  if (openItems.length === 0 && !blockers.hasEarnPositions) {
    return null;
  }

  return (
    <ProfileSection title={t('deletion.blocked.inProgress')}>
      {openItems.map(({ kind, icon, count }) => (
        <ListRow
          key={kind}
          leading={<IconBadge icon={icon} />}
          title={t(`deletion.${kind}.title`, { count })}
          subtitle={t(`deletion.${kind}.advice`)}
        />
      ))}
      {blockers.hasEarnPositions && (
        <ListRow
          leading={<IconBadge icon={Sprout} />}
          title={t('deletion.earn.title')}
          subtitle={t('deletion.earn.advice')}
          chevron
          onPress={() => navigation.navigate('Tabs', { screen: 'Earn' }, { pop: true })}
        />
      )}
    </ProfileSection>
  );
}
