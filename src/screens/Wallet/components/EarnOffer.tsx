import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { Divider, IconBadge, ListRow } from '@/components';
import { useEarnProducts } from '@/core/query/earn';
import { describeTerm } from '@/screens/Earn/describeTerm';
import { useFormatter } from '@/utils';

interface EarnOfferProps {
  symbol: string;
  onSelect: (productId: string) => void;
}

/** The coin's Earn products, or nothing when it has none. */
export function EarnOffer({ symbol, onSelect }: EarnOfferProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const products = useEarnProducts().data?.filter((product) => product.symbol === symbol) ?? [];
  if (products.length === 0) return null;

  return (
    <>
      <Divider className="mb-1 mt-4" />
      {products.map((product) => (
        <ListRow
          key={product.id}
          chevron
          leading={<IconBadge icon={Sprout} tone="brand" />}
          title={t('earn.subscribe.title', { symbol })}
          subtitle={describeTerm(t, product)}
          value={format.percent(product.apr)}
          valueTone="up"
          subvalue={t('earn.apr')}
          onPress={() => onSelect(product.id)}
        />
      ))}
    </>
  );
}
