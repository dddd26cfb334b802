import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, SettingsSection } from '@/components';
import type { Schemas } from '@/core/api';
import { useUser } from '@/core/query/user';

/** The unfinished operations that prevent deletion. Each row opens the screen that lists them. */
export function OpenItems({ blockers }: { blockers: Schemas['DeletionBlockers'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useUser().data?.uiMode === 'pro';

  const openTab = (screen: 'Home' | 'Trade' | 'Earn') =>
    navigation.navigate('Tabs', { screen }, { pop: true });
  // Lite has no Trade tab, and its switch to Pro is on Home.
  const openOrders = () => openTab(isPro ? 'Trade' : 'Home');
  const openActivity = () => navigation.navigate('Activity');

  const items = [
    { kind: 'orders', icon: ChartCandlestick, count: blockers.openOrderCount, onPress: openOrders },
    {
      kind: 'transfers',
      icon: ArrowLeftRight,
      count: blockers.pendingTransferCount,
      onPress: openActivity,
    },
    {
      kind: 'payments',
      icon: CreditCard,
      count: blockers.pendingPaymentCount,
      onPress: openActivity,
    },
    {
      kind: 'earn',
      icon: Sprout,
      count: blockers.hasEarnPositions ? 1 : 0,
      onPress: () => openTab('Earn'),
    },
  ] as const;
  const openItems = items.filter(({ count }) => count > 0);
  if (openItems.length === 0) return null;

  return (
    <SettingsSection title={t('deletion.blocked.inProgress')}>
      {openItems.map(({ kind, icon, count, onPress }) => (
        <ListRow
          key={kind}
          leading={<IconBadge icon={icon} />}
          title={t(`deletion.${kind}.title`, { count })}
          subtitle={t(`deletion.${kind}.advice`)}
          chevron
          onPress={onPress}
        />
      ))}
    </SettingsSection>
  );
}
