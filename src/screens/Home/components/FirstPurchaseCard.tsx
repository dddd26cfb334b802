import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState } from '@/components';
import { useConfig } from '@/core/query/config';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';

export function FirstPurchaseCard() {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const minimum = useConfig().data?.minPurchaseUsd;
  const title = minimum
    ? t('home.empty.title', { amount: format.fiat(minimum, 'USD', { trim: true }) })
    : t('home.empty.genericTitle');

  return (
    <Card padding="none" className="mt-4">
      <EmptyState
        icon={Sparkles}
        title={title}
        message={t('home.empty.message')}
        action={{
          label: t('home.empty.action'),
          disabled: isOffline,
          onPress: () => navigation.navigate('LiteOrder', { side: 'buy' }),
        }}
      />
    </Card>
  );
}
