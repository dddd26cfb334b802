import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CoinLogo, ListRow } from '@/components';
import type { Schemas } from '@/core/api';
import { ProfileSection } from '@/screens/Profile/components/ProfileSection';
import { useFormatter } from '@/utils';
import { DonationButton } from './DonationButton';

type Balance = Schemas['RemainingBalance'];

export function RemainingBalances({ balances }: { balances: Balance[] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();
  const largeBalances = balances.filter((balance) => !balance.isSmall);
  const smallBalances = balances.filter((balance) => balance.isSmall);
  // A small cash balance is written like a coin, because less than one cent would read as zero.
  const formatBalance = ({ available, symbol, isSmall }: Balance) =>
    symbol === 'USD' && !isSmall ? format.balance(available) : format.coin(available, symbol);

  function openBalanceScreen({ symbol }: Balance) {
    if (symbol === 'USD') {
      navigation.navigate('Cash', { direction: 'withdrawal' });
    } else {
      navigation.navigate('AssetDetail', { symbol });
    }
  }

  return (
    <>
      {largeBalances.length > 0 && (
        <ProfileSection title={t('deletion.blocked.balances')}>
          {largeBalances.map((balance) => (
            <ListRow
              key={balance.symbol}
              leading={<CoinLogo symbol={balance.symbol} />}
              title={formatBalance(balance)}
              subtitle={t(`deletion.${balance.symbol === 'USD' ? 'cashAdvice' : 'coinAdvice'}`)}
              chevron
              onPress={() => openBalanceScreen(balance)}
            />
          ))}
        </ProfileSection>
      )}
      {smallBalances.length > 0 && (
        <ProfileSection title={t('deletion.blocked.smallBalances')}>
          {smallBalances.map((balance) => (
            <ListRow
              key={balance.symbol}
              leading={<CoinLogo symbol={balance.symbol} />}
              title={formatBalance(balance)}
            />
          ))}
          <DonationButton
            donation={{ symbols: smallBalances.map((balance) => balance.symbol) }}
            itemLabels={smallBalances.map(formatBalance)}
          />
        </ProfileSection>
      )}
    </>
  );
}
