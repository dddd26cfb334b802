import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge, ListRow, Tag, Text } from '@/components';
import { formatCardLabel, type PaymentMethod } from '@/core/query/paymentMethods';
import { getServerNow } from '@/core/serverClock';
import { formatExpiry, isExpired } from '../expiry';

interface CardRowProps {
  card: PaymentMethod;
  disabled: boolean;
  onPress: () => void;
}

export function CardRow({ card, disabled, onPress }: CardRowProps) {
  const { t } = useTranslation();
  const date = formatExpiry(card);
  const hasExpired = isExpired(card, getServerNow());

  return (
    <ListRow
      leading={<IconBadge icon={CreditCard} tone={card.isDefault ? 'brand' : 'text'} />}
      title={formatCardLabel(card)}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="label" tone={hasExpired ? 'down' : 'muted'}>
            {t(hasExpired ? 'paymentMethods.expired' : 'paymentMethods.expires', { date })}
          </Text>
          {card.isDefault && <Tag label={t('paymentMethods.default')} tone="brand" />}
        </View>
      }
      chevron
      disabled={disabled}
      onPress={onPress}
    />
  );
}
