import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, QueryState } from '@/components';
import { formatPair, type MarketRules } from '@/core/query/trading';
import { useUser } from '@/core/query/user';
import type { OrderContext } from '@/core/trading/orderRules';
import { useOrderForm } from '../hooks/useOrderForm';
import { OrderBook } from './OrderBook';
import { OrderForm } from './OrderForm';

/** The rows per side that make the book as tall as the form. */
const BOOK_ROW_COUNTS = { market: 6, limit: 6, stop_limit: 7 };

/** The order form beside the order book. */
export function OrderEntry({ rules }: { rules: MarketRules }) {
  const { t } = useTranslation();
  const userQuery = useUser();

  if (!rules.tradable) {
    return <Banner message={t('trade.halted', { pair: formatPair(rules.symbol) })} />;
  }
  return (
    <QueryState query={userQuery}>
      {(user) => <FormAndBook rules={rules} fees={user.feeSchedule} />}
    </QueryState>
  );
}

function FormAndBook({ rules, fees }: Pick<OrderContext, 'rules' | 'fees'>) {
  const model = useOrderForm(rules, fees);
  const type = useWatch({ control: model.form.control, name: 'type' });

  return (
    <View className="flex-row items-start gap-2.5">
      <View className="flex-[54]">
        <OrderForm rules={rules} model={model} />
      </View>
      <View className="flex-[46]">
        <OrderBook rules={rules} rowCount={BOOK_ROW_COUNTS[type]} onSelectPrice={model.fillPrice} />
      </View>
    </View>
  );
}
