import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  QueryState,
  Screen,
  SectionHeader,
  SkeletonRows,
  useToast,
  VerificationLock,
} from '@/components';
import { getErrorMessage } from '@/core/api';
import { useDeviceServices } from '@/core/device';
import { useMoneyActions } from '@/core/money';
import {
  type SpendCard,
  useCardSpends,
  useSetCardFrozen,
  useSetFundingCoin,
} from '@/core/query/spendCard';
import { CardFace } from './CardFace';
import { CardSpendRow } from './CardSpendRow';
import { FundingCoinRow } from './FundingCoinRow';

const RECENT_SPEND_COUNT = 5;

interface IssuedCardProps {
  card: SpendCard;
  onRefresh: () => Promise<unknown>;
}

export function IssuedCard({ card, onRefresh }: IssuedCardProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { biometrics } = useDeviceServices();
  const { isEnabled, isOffline } = useMoneyActions();
  const spends = useCardSpends();
  const setFrozen = useSetCardFrozen();
  const setFundingCoin = useSetFundingCoin();
  const isFrozen = card.status === 'frozen';
  const mutationOptions = { onError: (error: Error) => toast.showError(getErrorMessage(error)) };
  const seeAllAction = {
    label: t('spendCard.spends.seeAll'),
    onPress: () => navigation.navigate('CardSpends'),
  };

  async function openDetails() {
    const hasScreenLock = (await biometrics.getMethod()) !== null;
    const prompt = { title: t('spendCard.details.prompt'), cancelLabel: t('components.cancel') };
    if (!hasScreenLock || (await biometrics.authenticate(prompt)))
      navigation.navigate('CardDetails');
  }

  return (
    <Screen
      showsPrices
      title={t('spendCard.title')}
      className="gap-4"
      onRefresh={() => Promise.all([onRefresh(), spends.refetch()])}
    >
      <VerificationLock compact />
      <CardFace card={card} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          icon={Eye}
          label={t('spendCard.details.open')}
          disabled={!isEnabled}
          onPress={openDetails}
          className="grow"
        />
        <Button
          variant={isFrozen ? 'primary' : 'secondary'}
          icon={isFrozen ? Sun : Snowflake}
          label={t(isFrozen ? 'spendCard.unfreeze' : 'spendCard.freeze')}
          loading={setFrozen.isPending}
          // A locked account can still freeze its card.
          disabled={isFrozen ? !isEnabled : isOffline}
          onPress={() => setFrozen.mutate(!isFrozen, mutationOptions)}
          className="grow"
        />
      </View>
      {isFrozen && <Banner tone="muted" icon={Snowflake} message={t('spendCard.frozenNote')} />}
      <FundingCoinRow
        symbol={card.fundingSymbol}
        disabled={!isEnabled || setFundingCoin.isPending}
        onSelect={(symbol) => setFundingCoin.mutate(symbol, mutationOptions)}
      />
      <View className="-mt-2">
        <SectionHeader
          title={t('spendCard.spends.recent')}
          action={(spends.data?.length ?? 0) > RECENT_SPEND_COUNT ? seeAllAction : undefined}
        />
        <QueryState
          query={spends}
          skeleton={<SkeletonRows count={3} />}
          errorMessage={t('spendCard.spends.error')}
          empty={
            <EmptyState
              icon={ReceiptText}
              title={t('spendCard.spends.emptyTitle')}
              message={t('spendCard.spends.emptyMessage')}
            />
          }
        >
          {(items) =>
            items
              .slice(0, RECENT_SPEND_COUNT)
              .map((spend) => <CardSpendRow key={spend.id} spend={spend} />)
          }
        </QueryState>
      </View>
    </Screen>
  );
}
