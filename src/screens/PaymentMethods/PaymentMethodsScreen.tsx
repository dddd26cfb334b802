import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  QueryState,
  Screen,
  SkeletonRows,
  VerificationLock,
} from '@/components';
import { useMoneyActions } from '@/core/money/useMoneyActions';
import { useConfig } from '@/core/query/config';
import { usePaymentMethods } from '@/core/query/paymentMethods';
import type { RootScreenProps } from '@/navigation/types';
import { DefaultCardPreview } from './components/DefaultCardPreview';
import { ManagedCard } from './components/ManagedCard';

export function PaymentMethodsScreen({ navigation }: RootScreenProps<'PaymentMethods'>) {
  const { t } = useTranslation();
  const cardsQuery = usePaymentMethods();
  const { isEnabled, isLocked } = useMoneyActions();
  const hasProvider = useConfig().data?.features.cardPayments ?? true;
  const defaultCard = cardsQuery.data?.find((card) => card.isDefault);
  const emptyCause = hasProvider ? 'empty' : 'unavailable';

  return (
    <Screen
      title={t('paymentMethods.title')}
      className="gap-4"
      onRefresh={cardsQuery.refetch}
      footer={
        hasProvider &&
        !isLocked && (
          <Button
            label={t('paymentMethods.add')}
            icon={Plus}
            disabled={!isEnabled}
            onPress={() => navigation.navigate('AddCard')}
          />
        )
      }
    >
      <QueryState
        query={cardsQuery}
        skeleton={<SkeletonRows count={2} />}
        errorMessage={t('paymentMethods.loadError')}
        empty={
          isLocked ? (
            <VerificationLock />
          ) : (
            <EmptyState
              icon={CreditCard}
              title={t(`paymentMethods.${emptyCause}.title`)}
              message={t(`paymentMethods.${emptyCause}.message`)}
              className="grow"
            />
          )
        }
      >
        {(cards) => (
          <>
            <VerificationLock compact />
            {defaultCard && <DefaultCardPreview card={defaultCard} />}
            <Card padding="rows">
              {cards.map((card) => (
                <ManagedCard key={card.id} card={card} />
              ))}
            </Card>
            <Banner tone="muted" icon={Lock} message={t('paymentMethods.securityNote')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
