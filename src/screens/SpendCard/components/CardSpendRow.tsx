import Big from 'big.js';
import Ban from 'lucide-react-native/icons/ban';
import Coffee from 'lucide-react-native/icons/coffee';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plane from 'lucide-react-native/icons/plane';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Ticket from 'lucide-react-native/icons/ticket';
import TramFront from 'lucide-react-native/icons/tram-front';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconBadge, type IconComponent, ListRow, type ListRowProps } from '@/components';
import { useBalanceMask } from '@/core/money';
import type { CardSpend } from '@/core/query/spendCard';
import { useFormatter } from '@/utils';

const categoryIcons: Record<CardSpend['category'], IconComponent> = {
  dining: Coffee,
  groceries: ShoppingBasket,
  transport: TramFront,
  travel: Plane,
  shopping: ShoppingBag,
  entertainment: Ticket,
  other: CreditCard,
};

/** Amounts are in USD, the currency that the merchant charged. */
export function CardSpendRow({ spend }: { spend: CardSpend }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const mask = useBalanceMask();
  const { symbol, fiatAmount } = spend;

  function getRowProps(): Partial<ListRowProps> {
    switch (spend.status) {
      case 'approved':
        return {
          leading: <IconBadge icon={categoryIcons[spend.category]} />,
          value: mask(format.fiat(Big(fiatAmount).neg())),
          subvalue: mask(format.coin(spend.coinAmount, symbol)),
        };
      case 'refund':
        return {
          leading: <IconBadge icon={Undo2} tone="up" />,
          value: mask(format.fiat(fiatAmount, 'USD', { signed: true })),
          valueTone: 'up',
          subvalue: t('spendCard.spends.refund'),
        };
      case 'declined':
        return {
          leading: <IconBadge icon={Ban} tone="down" />,
          subtitle: t(`spendCard.declined.${spend.declineReason ?? 'card_unavailable'}`, {
            symbol,
          }),
          value: mask(format.fiat(fiatAmount)),
          valueTone: 'muted',
          subvalue: format.shortDate(spend.ts),
        };
    }
  }

  return (
    <ListRow
      accessible
      testID="card-spend"
      title={spend.merchant}
      subtitle={format.shortDateTime(spend.ts)}
      {...getRowProps()}
    />
  );
}
