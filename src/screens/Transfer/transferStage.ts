import type { OutcomeStatus } from '@/components';
import type { Transfer } from '@/core/query/transfers';

/** Returns the key of the transfer's title and message under `transfer.stages`. */
export function getTransferStage(transfer: Transfer) {
  if (transfer.failureReason) return transfer.failureReason;
  if (transfer.kind === 'deposit') {
    return transfer.status === 'confirmed' ? 'received' : 'receiving';
  }
  if (transfer.status === 'confirmed') return transfer.isInternal ? 'sentInternally' : 'sent';
  if (transfer.status === 'broadcast') return 'broadcast';
  return transfer.holdReason ?? 'queued';
}

export function getOutcomeStatus({ status }: Transfer): OutcomeStatus {
  if (status === 'confirmed') return 'success';
  return status === 'failed' ? 'failure' : 'pending';
}
