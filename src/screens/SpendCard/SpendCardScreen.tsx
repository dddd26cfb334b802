import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
} from '@/components';
import { useConfig } from '@/core/query/config';
import { useSpendCard } from '@/core/query/spendCard';
import { useUser } from '@/core/query/user';
import { CardApplication } from './components/CardApplication';
import { IssuedCard } from './components/IssuedCard';
import { PendingCard } from './components/PendingCard';

const skeleton = (
  <>
    <SkeletonGroup className="gap-4 pb-4">
      <Skeleton className="aspect-[1.6] w-full rounded-sheet" />
      <Skeleton className="h-button rounded-control" />
    </SkeletonGroup>
    <SkeletonRows count={3} />
  </>
);

export function SpendCardScreen() {
  const { t } = useTranslation();
  const isOffered = useUser().data?.cardEnabled ?? true;
  const hasIssuer = useConfig().data?.features.spendCard ?? true;
  if (isOffered && hasIssuer) return <CurrentCard />;

  const cause = isOffered ? 'noIssuer' : 'notOffered';
  return (
    <Screen title={t('spendCard.title')}>
      <EmptyState
        icon={CreditCard}
        title={t(`spendCard.${cause}.title`)}
        message={t(`spendCard.${cause}.message`)}
        className="grow"
      />
    </Screen>
  );
}

function CurrentCard() {
  const { t } = useTranslation();
  const cardQuery = useSpendCard();
  const card = cardQuery.data;

  if (card === undefined) {
    return (
      <Screen title={t('spendCard.title')}>
        <QueryState query={cardQuery} skeleton={skeleton} errorMessage={t('spendCard.error')}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  if (card?.status === 'applied') return <PendingCard onRefresh={cardQuery.refetch} />;
  if (card?.status === 'active' || card?.status === 'frozen') {
    return <IssuedCard card={card} onRefresh={cardQuery.refetch} />;
  }
  return <CardApplication wasDeclined={card?.status === 'declined'} />;
}
