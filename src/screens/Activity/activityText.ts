import type { TFunction } from 'i18next';
import { shortenAddress } from '@/components';
import type { ActivityItem } from '@/core/query/activity';
import en from '@/locales/en/messages.json';

type FailureReason = keyof typeof en.activity.failures;

function isKnownFailure(reason: string): reason is FailureReason {
  return reason in en.activity.failures;
}

export function isTransfer({ kind }: ActivityItem): boolean {
  return kind === 'deposit' || kind === 'withdrawal';
}

export function isUnsuccessful({ status }: ActivityItem): boolean {
  return status === 'failed' || status === 'cancelled';
}

/** `name` is the coin's name, and `price` is the formatted `details.price`. */
export function getActivityTitle(
  t: TFunction,
  item: ActivityItem,
  placeholders: { name: string; price: string },
): string {
  const { kind, status, details } = item;

  switch (kind) {
    case 'buy':
    case 'sell':
    case 'deposit':
    case 'withdrawal':
    case 'cash_added':
    case 'cashed_out':
    case 'earn_redeemed': {
      const stage = status === 'cancelled' || status === 'failed' ? 'unsuccessful' : status;
      return t(`activity.titles.${kind}.${stage}`, placeholders);
    }
    case 'card_spend':
    case 'card_refund':
    case 'nft_bought':
    case 'nft_sold':
    case 'donation':
      return details.counterparty ?? t(`activity.notes.${kind}`);
    default:
      return t(`activity.titles.${kind}`, placeholders);
  }
}

export function getFailureText(t: TFunction, item: ActivityItem): string {
  const reason = item.details.failureReason;
  if (reason && isKnownFailure(reason)) return t(`activity.failures.${reason}`);
  return t(`activity.statuses.${item.status}`);
}

/** The order's source, the other side, or the product: whatever tells similar rows apart. */
export function getActivityNote(t: TFunction, { kind, details }: ActivityItem): string {
  const { variant, counterparty } = details;

  switch (kind) {
    case 'buy':
    case 'sell':
    case 'recurring_failed':
      if (variant === 'pro' || variant === 'recurring') return t(`activity.notes.${variant}`);
      return counterparty ?? t('components.funding.cash');
    case 'cash_added':
    case 'cashed_out':
      return counterparty ?? t('components.cash');
    case 'deposit':
    case 'withdrawal':
      if (variant === 'internal') return t('activity.notes.internal');
      if (kind === 'withdrawal' && counterparty) return shortenAddress(counterparty);
      return details.network ?? '';
    case 'earn_subscribed':
    case 'earn_redeemed':
    case 'earn_interest':
      return t(variant === 'locked' ? 'activity.notes.locked' : 'activity.notes.flexible');
    case 'alert_above':
    case 'alert_below':
      return t('activity.notes.alert');
    case 'donation':
      return t('activity.notes.protectionFund');
    default:
      return t(`activity.notes.${kind}`);
  }
}

/** `time` is the formatted time of day. A failure or a progress replaces it. */
export function getActivitySubtitle(t: TFunction, item: ActivityItem, time: string): string {
  const { confirmations, requiredConfirmations } = item.details;
  if (isUnsuccessful(item)) return getFailureText(t, item);
  if (item.status === 'completed') return `${time} · ${getActivityNote(t, item)}`;
  if (requiredConfirmations) {
    return t('transfer.confirmations', { current: confirmations, count: requiredConfirmations });
  }
  return `${time} · ${t('activity.statuses.pending')}`;
}
