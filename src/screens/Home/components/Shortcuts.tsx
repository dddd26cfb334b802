import { useNavigation } from '@react-navigation/native';
import BanknoteArrowDown from 'lucide-react-native/icons/banknote-arrow-down';
import BanknoteArrowUp from 'lucide-react-native/icons/banknote-arrow-up';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ImageIcon from 'lucide-react-native/icons/image';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components';
import { useUser } from '@/core/query/user';
import { useIsOffline } from '@/stores';

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const user = useUser().data;

  function openNfts() {
    // In Pro, Trade takes the place of the NFTs tab.
    if (user?.uiMode === 'pro') navigation.navigate('NftMarket');
    else navigation.navigate('Tabs', { screen: 'Nfts' });
  }

  return (
    <ChipRow className="mt-2.5">
      <Chip
        icon={BanknoteArrowDown}
        label={t('cash.deposit.title')}
        disabled={isOffline}
        onPress={() => navigation.navigate('Cash', { direction: 'deposit' })}
      />
      <Chip
        icon={Repeat}
        label={t('recurring.shortcut')}
        onPress={() => navigation.navigate('Recurring')}
      />
      <Chip
        icon={Bell}
        label={t('alerts.shortcut')}
        onPress={() => navigation.navigate('Alerts')}
      />
      {user?.cardEnabled && (
        <Chip
          icon={CreditCard}
          label={t('spendCard.shortcut')}
          onPress={() => navigation.navigate('SpendCard')}
        />
      )}
      <Chip icon={ImageIcon} label={t('nft.title')} onPress={openNfts} />
      <Chip
        icon={BanknoteArrowUp}
        label={t('cash.withdrawal.title')}
        disabled={isOffline}
        onPress={() => navigation.navigate('Cash', { direction: 'withdrawal' })}
      />
    </ChipRow>
  );
}
