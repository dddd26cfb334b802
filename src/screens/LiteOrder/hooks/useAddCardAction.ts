import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components';
import { useMoneyActions } from '@/core/money';
import { useConfig } from '@/core/query/config';

/** The main action of a purchase form while the user has nothing to pay with. */
export function useAddCardAction(): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isEnabled } = useMoneyActions();
  const hasCardPayments = useConfig().data?.features.cardPayments ?? true;

  return {
    label: t('liteOrder.addCardToContinue'),
    disabled: !isEnabled || !hasCardPayments,
    onPress: () => navigation.navigate('AddCard'),
  };
}
