import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FundingSource } from '@/core/money';
import { CASH_SYMBOL, useAvailableAmount } from '@/core/query/balances';
import { useConfig } from '@/core/query/config';
import { useFormatter } from '@/utils';
import { Banner } from './Banner';
import { CoinLogo } from './CoinLogo';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';

const ICON_SIZE = 32;

interface FundingRowProps {
  source: FundingSource;
  /** The title of the sheet, such as "Pay with". */
  title: string;
  /** The line under a card, such as its fee. */
  cardDescription?: string;
  /** Offers the cash balance beside the cards. */
  allowCash?: boolean;
}

/** A row that shows the chosen card or cash balance, and opens a sheet to change it. */
export function FundingRow({ source, title, cardDescription, allowCash = false }: FundingRowProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();
  const cash = useAvailableAmount(CASH_SYMBOL);
  const hasCardPayments = useConfig().data?.features.cardPayments ?? true;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const cardOptions = source.cards.map((card) => ({
    value: card.id,
    label: card.label,
    description: cardDescription,
    leading: <IconBadge icon={CreditCard} size={ICON_SIZE} />,
  }));
  const cashOption = {
    value: CASH_SYMBOL,
    label: t('components.funding.cash'),
    description: t('components.funding.available', {
      amount: format.balance(cash),
    }),
    leading: <CoinLogo symbol={CASH_SYMBOL} size={ICON_SIZE} />,
  };
  const options = allowCash ? [...cardOptions, cashOption] : cardOptions;
  const selected = options.find(({ value }) => value === (source.card?.id ?? CASH_SYMBOL));

  const addCardRow = hasCardPayments ? (
    <ListRow
      leading={<IconBadge icon={Plus} tone="brand" size={ICON_SIZE} />}
      title={t('components.funding.addCard')}
      titleTone="brand"
      onPress={() => {
        setIsSheetVisible(false);
        navigation.navigate('AddCard');
      }}
    />
  ) : (
    <Banner tone="muted" message={t('components.funding.unavailable')} className="my-3" />
  );

  if (!selected) return addCardRow;
  return (
    <>
      <ListRow
        chevron
        leading={selected.leading}
        title={selected.label}
        subtitle={selected.description}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        options={options}
        value={selected.value}
        onSelect={source.select}
        footer={addCardRow}
      />
    </>
  );
}
