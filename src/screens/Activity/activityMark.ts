import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BanknoteArrowDown from 'lucide-react-native/icons/banknote-arrow-down';
import BanknoteArrowUp from 'lucide-react-native/icons/banknote-arrow-up';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Image from 'lucide-react-native/icons/image';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Sprout from 'lucide-react-native/icons/sprout';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { IconComponent, TintTone } from '@/components';
import type { ActivityItem } from '@/core/query/activity';

interface ActivityMark {
  icon: IconComponent;
  tone: TintTone;
}

const kindMarks: Record<ActivityItem['kind'], ActivityMark> = {
  buy: { icon: Plus, tone: 'up' },
  sell: { icon: Minus, tone: 'text' },
  recurring_failed: { icon: Repeat, tone: 'down' },
  cash_added: { icon: BanknoteArrowDown, tone: 'up' },
  cashed_out: { icon: BanknoteArrowUp, tone: 'text' },
  deposit: { icon: ArrowDownLeft, tone: 'up' },
  withdrawal: { icon: ArrowUpRight, tone: 'text' },
  donation: { icon: HeartHandshake, tone: 'brand' },
  earn_subscribed: { icon: Sprout, tone: 'brand' },
  earn_redeemed: { icon: Sprout, tone: 'text' },
  earn_interest: { icon: Sprout, tone: 'up' },
  card_spend: { icon: CreditCard, tone: 'text' },
  card_refund: { icon: Undo2, tone: 'up' },
  nft_bought: { icon: Image, tone: 'text' },
  nft_sold: { icon: Image, tone: 'up' },
  alert_above: { icon: Bell, tone: 'brand' },
  alert_below: { icon: Bell, tone: 'brand' },
};

export const statusTones = {
  pending: 'warning',
  completed: 'up',
  failed: 'down',
  cancelled: 'muted',
} as const;

export function getActivityMark({ kind, status, details }: ActivityItem): ActivityMark {
  return {
    icon: details.variant === 'recurring' ? Repeat : kindMarks[kind].icon,
    tone: status === 'completed' ? kindMarks[kind].tone : statusTones[status],
  };
}
