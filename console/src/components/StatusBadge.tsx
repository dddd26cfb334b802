import { Badge } from '@radix-ui/themes';
import { formatIdentifier } from '../utils/format';

const STATUSES_BY_COLOR = {
  green: ['active', 'approved', 'available', 'confirmed', 'covered', 'filled', 'trading'],
  amber: [
    'awaiting_code',
    'broadcast',
    'open',
    'partially_filled',
    'paused',
    'pending',
    'staff_approval',
    'network_delay',
  ],
  red: ['failed', 'frozen', 'halted', 'rejected', 'shortfall'],
};

const LABELS: Record<string, string> = {
  none: 'Not started',
  staff_approval: 'Needs approval',
  network_delay: 'Delayed',
  unavailable: 'No node',
};

export function getStatusColor(status: string) {
  const colors = ['green', 'amber', 'red'] as const;
  return colors.find((color) => STATUSES_BY_COLOR[color].includes(status)) ?? 'gray';
}

export function StatusBadge({ status }: { status: string }) {
  return <Badge color={getStatusColor(status)}>{LABELS[status] ?? formatIdentifier(status)}</Badge>;
}
