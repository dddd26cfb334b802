import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps, ConfirmSheet, useToast } from '@/components';
import { getErrorMessage } from '@/core/api';
import { formatPair, useCancelAllOrders, useCancelOrder } from '@/core/query/trading';
import { useIsOffline } from '@/stores';

interface CancelOrderButtonProps
  extends Pick<ButtonProps, 'label' | 'variant' | 'size' | 'className'> {
  orderId: string;
}

/** Cancels at once: a trader cannot wait for a confirmation, and no funds are lost. */
export function CancelOrderButton({ orderId, ...buttonProps }: CancelOrderButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const cancelOrder = useCancelOrder();

  return (
    <Button
      {...buttonProps}
      aria-label={t('trade.cancel.label')}
      disabled={isOffline || cancelOrder.isSuccess}
      loading={cancelOrder.isPending}
      onPress={() =>
        // The row may unmount first, which would drop the callbacks of `mutate`.
        cancelOrder.mutateAsync(orderId).then(
          () => toast.showSuccess(t('trade.cancel.done', { count: 1 })),
          (error) => toast.showError(getErrorMessage(error)),
        )
      }
    />
  );
}

interface CancelAllButtonProps {
  /** Undefined cancels the orders of every market. */
  symbol: string | undefined;
  hasOrders: boolean;
}

export function CancelAllButton({ symbol, hasOrders }: CancelAllButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const cancelAll = useCancelAllOrders();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    setIsConfirming(false);
    cancelAll.reset();
  }

  return (
    <>
      {hasOrders && (
        <Button
          variant="ghost"
          size="small"
          label={t('trade.cancelAll.action')}
          disabled={isOffline}
          onPress={() => setIsConfirming(true)}
          className="-mr-3"
        />
      )}
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('trade.cancelAll.title')}
        message={
          symbol
            ? t('trade.cancelAll.onePair', { pair: formatPair(symbol) })
            : t('trade.cancelAll.everyPair')
        }
        confirmLabel={t('trade.cancelAll.confirm')}
        cancelLabel={t('trade.cancelAll.keep')}
        loading={cancelAll.isPending}
        error={cancelAll.error ? getErrorMessage(cancelAll.error) : undefined}
        onConfirm={() =>
          cancelAll.mutate(symbol, {
            onSuccess({ cancelledCount }) {
              toast.showSuccess(t('trade.cancel.done', { count: cancelledCount }));
              closeSheet();
            },
          })
        }
        onClose={closeSheet}
      />
    </>
  );
}
