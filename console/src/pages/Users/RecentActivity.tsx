import { Avatar, Box, Flex, Text } from '@radix-ui/themes';
import { ArrowDownLeft, ArrowUpRight, type LucideIcon, Minus, Plus } from 'lucide-react';
import type { Schemas } from '@/core/api';
import { getStatusColor, TwoLines } from '../../components';
import { format, formatAge, formatIdentifier } from '../../utils/format';

interface ActivityItem {
  key: string;
  icon: LucideIcon;
  title: string;
  status: Schemas['OrderStatus'] | Schemas['TransferStatus'];
  statusText: string;
  amount: string;
  createdAt: string;
}

function describeOrder(order: Schemas['Order']): ActivityItem {
  return {
    key: `order:${order.id}`,
    icon: order.side === 'buy' ? Plus : Minus,
    title: `${formatIdentifier(order.side)} ${order.symbol}`,
    status: order.status,
    statusText: formatIdentifier(order.failureReason ?? order.status),
    amount: order.fiatAmount ? format.fiat(order.fiatAmount) : format.coin(order.qty, order.symbol),
    createdAt: order.createdAt,
  };
}

function describeTransfer(transfer: Schemas['Transfer']): ActivityItem {
  const isDeposit = transfer.kind === 'deposit';
  return {
    key: `transfer:${transfer.id}`,
    icon: isDeposit ? ArrowDownLeft : ArrowUpRight,
    title: formatIdentifier(transfer.kind),
    status: transfer.status,
    statusText:
      isDeposit && transfer.status === 'pending'
        ? `${transfer.confirmations} of ${transfer.requiredConfirmations}`
        : formatIdentifier(transfer.failureReason ?? transfer.holdReason ?? transfer.status),
    amount: format.coin(isDeposit ? transfer.amount : `-${transfer.amount}`, transfer.symbol, {
      signed: true,
    }),
    createdAt: transfer.createdAt,
  };
}

export function RecentActivity({ detail }: { detail: Schemas['UserDetail'] }) {
  const items = [...detail.orders.map(describeOrder), ...detail.transfers.map(describeTransfer)];
  items.sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  if (items.length === 0) {
    return (
      <Text size="2" color="gray">
        No orders or transfers yet.
      </Text>
    );
  }
  return (
    <Flex direction="column" gap="4">
      {items.map(({ key, icon: Icon, title, status, statusText, amount, createdAt }) => (
        <Flex key={key} align="center" gap="3">
          <Avatar radius="full" color={getStatusColor(status)} fallback={<Icon size={18} />} />
          <Box flexGrow="1">
            <TwoLines title={title} subtitle={statusText} />
          </Box>
          <Text as="div" align="right">
            <TwoLines title={amount} subtitle={formatAge(createdAt)} />
          </Text>
        </Flex>
      ))}
    </Flex>
  );
}
