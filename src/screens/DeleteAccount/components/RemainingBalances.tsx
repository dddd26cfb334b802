import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { CoinLogo, IconBadge, ListRow, SettingsSection, Text } from '@/components';
import type { Schemas } from '@/core/api';
import { useFormatter } from '@/utils';
import { DonationButton } from './DonationButton';

type Balance = Schemas['RemainingBalance'];

export function RemainingBalances({ balances }: { balances: Balance[] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();
  const liquidBalances = balances.filter(({ liquidity }) => liquidity === 'liquid');
  const smallBalances = balances.filter(({ liquidity }) => liquidity === 'small');
  const illiquidBalances = balances.filter(({ liquidity }) => liquidity === 'illiquid');
  // A small cash balance is written like a coin, because less than one cent would read as zero.
  const formatBalance = ({ available, symbol, liquidity }: Balance) =>
    symbol === 'USD' && liquidity !== 'small'
      ? format.balance(available)
      : format.coin(available, symbol);
  const renderBalance = (balance: Balance) => (
    <ListRow
      key={balance.symbol}
      leading={<CoinLogo symbol={balance.symbol} />}
      title={formatBalance(balance)}
    />
  );

  function openBalanceScreen({ symbol }: Balance) {
    if (symbol === 'USD') {
      navigation.navigate('Cash', { direction: 'withdrawal' });
    } else {
      navigation.navigate('AssetDetail', { symbol });
    }
  }

  return (
    <>
      {liquidBalances.length > 0 && (
        <SettingsSection title={t('deletion.blocked.balances')}>
          {liquidBalances.map((balance) => (
            <ListRow
              key={balance.symbol}
              leading={<CoinLogo symbol={balance.symbol} />}
              title={formatBalance(balance)}
              subtitle={t(`deletion.${balance.symbol === 'USD' ? 'cashAdvice' : 'coinAdvice'}`)}
              chevron
              onPress={() => openBalanceScreen(balance)}
            />
          ))}
        </SettingsSection>
      )}
      {smallBalances.length > 0 && (
        <SettingsSection title={t('deletion.blocked.smallBalances')}>
          {smallBalances.map(renderBalance)}
          <DonationButton
            donation={{ smallSymbols: smallBalances.map((balance) => balance.symbol) }}
            itemLabels={smallBalances.map(formatBalance)}
          />
        </SettingsSection>
      )}
      {illiquidBalances.length > 0 && (
        <SettingsSection title={t('deletion.illiquid.title')}>
          {illiquidBalances.map(renderBalance)}
          <Text variant="label" tone="muted" className="pb-1">
            {t('deletion.illiquid.advice')}
          </Text>
          <ListRow
            leading={<IconBadge icon={MessageCircle} />}
            title={t('deletion.illiquid.contact')}
            chevron
            onPress={() => navigation.navigate('Support')}
          />
          <DonationButton
            donation={{ illiquidSymbols: illiquidBalances.map((balance) => balance.symbol) }}
            itemLabels={illiquidBalances.map(formatBalance)}
            warning={t('deletion.illiquid.warning')}
          />
        </SettingsSection>
      )}
    </>
  );
}
