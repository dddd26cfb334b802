import { t } from 'i18next';
import '@/core/i18n';
import type { ActivityItem } from '@/core/query/activity';
import { getActivitySubtitle, getActivityTitle } from './activityText';

type Details = Partial<ActivityItem['details']>;

function describeItem(
  kind: ActivityItem['kind'],
  status: ActivityItem['status'],
  details: Details,
) {
  const item = { kind, status, details } as ActivityItem;
  const title = getActivityTitle(t, item, { name: 'Bitcoin', price: '$67,000' });
  return `${title} | ${getActivitySubtitle(t, item, '9:41')}`;
}

it.each<[ActivityItem['kind'], Details, string]>([
  ['buy', { variant: 'recurring' }, 'Bought Bitcoin | 9:41 · Recurring buy'],
  ['sell', { variant: 'pro' }, 'Sold Bitcoin | 9:41 · Pro order'],
  ['withdrawal', { variant: 'internal' }, 'Sent Bitcoin | 9:41 · Within Sterna'],
  ['earn_interest', { variant: 'locked' }, 'Interest | 9:41 · Locked'],
  ['card_spend', { counterparty: 'Fresh Market' }, 'Fresh Market | 9:41 · Card payment'],
  ['nft_sold', { counterparty: 'Dune #27' }, 'Dune #27 | 9:41 · NFT sold'],
  ['donation', {}, 'Donation | 9:41 · Protection fund'],
  ['alert_above', {}, 'Bitcoin rose above $67,000 | 9:41 · Price alert'],
])('describes a completed %s', (kind, details, expected) => {
  expect(describeItem(kind, 'completed', details)).toBe(expected);
});

it('names the reason of a failure', () => {
  expect(describeItem('recurring_failed', 'failed', { failureReason: 'trading_halted' })).toBe(
    'Bitcoin recurring buy failed | Trading was paused',
  );
});

it('shows no code for a failure reason that the app does not know', () => {
  expect(describeItem('buy', 'failed', { failureReason: 'new_reason' })).toBe(
    'Bitcoin not bought | Failed',
  );
});
