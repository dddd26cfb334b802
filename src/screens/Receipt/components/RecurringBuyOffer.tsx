import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { Card, IconBadge, ListRow } from '@/components';
import type { Schemas } from '@/core/api';
import { usePlans } from '@/core/query/recurring';
import { useFormatter } from '@/utils';

/** Offers to repeat a Lite buy every week, unless the coin has a recurring buy already. */
export function RecurringBuyOffer({ order }: { order: Schemas['Order'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();
  const { side, source, symbol, fiatAmount } = order;
  const lacksPlan = usePlans().data?.every((plan) => plan.symbol !== symbol);
  if (side !== 'buy' || source !== 'lite' || !fiatAmount || !lacksPlan) return null;

  return (
    <Card padding="rows" className="mt-3 py-1">
      <ListRow
        chevron
        leading={<IconBadge icon={Repeat} tone="brand" />}
        title={t('recurring.habit.title')}
        subtitle={t('recurring.habit.message', {
          amount: format.fiat(fiatAmount, 'USD', { trim: true }),
          symbol,
        })}
        onPress={() => navigation.navigate('RecurringEdit', { symbol, fiatAmount, buyNow: false })}
      />
    </Card>
  );
}
