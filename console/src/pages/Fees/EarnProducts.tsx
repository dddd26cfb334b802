import { Text } from '@radix-ui/themes';
import { useQuery } from '@tanstack/react-query';
import Big from 'big.js';
import { api, type Schemas } from '@/core/api';
import {
  CoinLabel,
  type Column,
  QueryState,
  Section,
  StatusBadge,
  Table,
  TwoLines,
} from '../../components';
import { format } from '../../utils/format';
import { AddProductDialog, describeTerm, EditProductDialog } from './EarnProductDialogs';

type Product = Schemas['EarnProductReport'];

const COLUMNS: Column<Product>[] = [
  { header: 'Asset', render: ({ symbol }) => <CoinLabel symbol={symbol} /> },
  {
    header: 'Term',
    render: (product) => (
      <TwoLines
        title={describeTerm(product)}
        subtitle={`From ${format.coin(product.minAmount, product.symbol)}`}
      />
    ),
  },
  {
    header: 'Status',
    render: ({ isOpen }) => <StatusBadge status={isOpen ? 'active' : 'closed'} />,
  },
  { header: 'APR', kind: 'figure', render: ({ apr }) => format.rate(apr) },
  {
    header: 'Subscribed',
    kind: 'figure',
    render: ({ totalAmount, symbol }) => format.coin(totalAmount, symbol),
  },
  { header: 'Interest funded', kind: 'figure', render: (product) => <Funding product={product} /> },
  {
    header: 'Actions',
    kind: 'actions',
    render: (product) => <EditProductDialog product={product} />,
  },
];

export function EarnProducts() {
  const query = useQuery({
    queryKey: ['earn'],
    queryFn: async () => (await api.get('/admin/earn/products')).items,
  });
  return (
    <Section
      title="Earn products"
      description="A subscription is refused when its interest isn’t funded. Fund it under House accounts."
      actions={<AddProductDialog />}
    >
      <QueryState query={query}>
        {(products) => (
          <Table
            columns={COLUMNS}
            rows={products}
            getRowKey={({ id }) => id}
            emptyMessage="There is no Earn product yet."
          />
        )}
      </QueryState>
    </Section>
  );
}

function Funding({
  product: { symbol, fundedInterest, committedInterest, owedInterest },
}: {
  product: Product;
}) {
  const isOwing = Big(owedInterest).gt(0);
  const isUnderfunded = isOwing || Big(committedInterest).gte(fundedInterest);
  return (
    <TwoLines
      title={format.coin(fundedInterest, symbol)}
      subtitle={
        <Text color={isUnderfunded ? 'red' : undefined}>
          {isOwing
            ? `${format.number(owedInterest)} unpaid`
            : `${format.number(committedInterest)} committed`}
        </Text>
      }
    />
  );
}
