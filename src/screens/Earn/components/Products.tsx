import { useNavigation } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips, CoinLogo, EmptyState, ListRow } from '@/components';
import type { EarnProduct } from '@/core/query/earn';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';

const FILTERS = ['all', 'flexible', 'locked'] as const;

export function Products({ products }: { products: EarnProduct[] }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const matches = products.filter(({ type }) => filter === 'all' || type === filter);
  const showAllAction = { label: t('earn.product.showAll'), onPress: () => setFilter('all') };

  return (
    <View>
      {products.length > 0 && (
        <Chips
          options={FILTERS.map((value) => ({ value, label: t(`earn.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      {matches.map((product) => (
        <ProductRow key={product.id} product={product} />
      ))}
      {matches.length === 0 && (
        <EmptyState
          icon={Sprout}
          title={t('earn.product.empty')}
          message={t('earn.product.emptyMessage')}
          action={products.length > 0 ? showAllAction : undefined}
        />
      )}
    </View>
  );
}

function ProductRow({ product }: { product: EarnProduct }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { symbol, termDays } = product;
  const minimum = format.coin(product.minAmount, symbol);

  return (
    <ListRow
      leading={<CoinLogo symbol={symbol} />}
      title={symbol}
      subtitle={
        termDays === null
          ? t('earn.product.flexibleTerms', { minimum })
          : t('earn.product.lockedTerms', { count: termDays, minimum })
      }
      value={format.percent(product.apr)}
      valueTone={isOffline ? 'muted' : 'up'}
      subvalue={t('earn.apr')}
      onPress={() => navigation.navigate('EarnSubscribe', { productId: product.id })}
    />
  );
}
