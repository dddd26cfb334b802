import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, PageIntro, SettingsSection } from '@/components';
import type { Schemas } from '@/core/api';
import { DonationButton } from './DonationButton';
import { OpenItems } from './OpenItems';
import { RemainingBalances } from './RemainingBalances';

export function BlockerList({ blockers }: { blockers: Schemas['DeletionBlockers'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { balances, nfts } = blockers;

  return (
    <>
      <PageIntro title={t('deletion.blocked.title')} message={t('deletion.blocked.message')} />
      <RemainingBalances balances={balances} />
      <OpenItems blockers={blockers} />
      {nfts.length > 0 && (
        <SettingsSection title={t('deletion.blocked.nfts')}>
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
        </SettingsSection>
      )}
    </>
  );
}
