import { t } from 'i18next';
import { getErrorMessage, isRefusal } from '@/core/api';

/** The message for a failed idempotent request. Without a refusal, it may have been executed. */
export function describeMoneyError(error: Error): string {
  return isRefusal(error) ? getErrorMessage(error) : t('liteOrder.outcomeUnknown');
}
