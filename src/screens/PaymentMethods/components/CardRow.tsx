import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge, ListRow, Tag, Text } from '@/components';
import { formatCardLabel, type PaymentMethod } from '@/core/query/paymentMethods';
import { getServerNow } from '@/core/serverClock';

interface CardRowProps {
  card: PaymentMethod;
  disabled: boolean;
  onPress: () => void;
}

export function CardRow({ card, disabled, onPress }: CardRowProps) {
  const { t } = useTranslation();
  const date = `${String(card.expMonth).padStart(2, '0')}/${String(card.expYear).slice(-2)}`;
  // `expMonth` counts from 1 and `Date.UTC` from 0, so this is the start of the next month.
  const isExpired = Date.UTC(card.expYear, card.expMonth) <= getServerNow();

  return (
    <ListRow
      leading={<IconBadge icon={CreditCard} tone={card.isDefault ? 'brand' : 'text'} />}
      title={formatCardLabel(card)}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="label" tone={isExpired ? 'down' : 'muted'}>
            {t(isExpired ? 'paymentMethods.expired' : 'paymentMethods.expires', { date })}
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
