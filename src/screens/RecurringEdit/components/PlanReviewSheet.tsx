import type Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  ConfirmSheet,
  DetailRow,
  Divider,
  ListRow,
  type SheetControlProps,
  Switch,
  useToast,
} from '@/components';
import { describeMoneyError, useMoneyActions } from '@/core/money';
import { useNotificationPermission } from '@/core/push/useNotificationPermission';
import type { PaymentMethod } from '@/core/query/paymentMethods';
import { type Plan, useCreatePlan, useUpdatePlan } from '@/core/query/recurring';
import { usePlanSummary } from '@/screens/Recurring/usePlanSummary';
import { useFormatter } from '@/utils';

interface PlanDraft extends Pick<Plan, 'symbol' | 'fiatAmount' | 'frequency'> {
  card: PaymentMethod;
  fee: Big;
  feeRate: string;
}

interface PlanReviewSheetProps extends SheetControlProps {
  /** The plan that is edited. */
  plan: Plan | undefined;
  draft: PlanDraft;
  initialBuyNow: boolean;
  onSaved: (plan: Plan) => void;
}

export function PlanReviewSheet({ plan, draft, visible, onClose, ...props }: PlanReviewSheetProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const toast = useToast();
  const { isEnabled } = useMoneyActions();
  const { requestPermission } = useNotificationPermission();
  const summary = usePlanSummary(draft);
  const createPlan = useCreatePlan();
  const updatePlan = useUpdatePlan();
  const [buyNow, setBuyNow] = useState(props.initialBuyNow);

  const { symbol, fiatAmount, frequency, card } = draft;
  const mutation = plan ? updatePlan : createPlan;
  const isResuming = plan?.pauseReason === 'card_removed';
  const saveLabel = t(isResuming ? 'recurring.form.saveAndResume' : 'recurring.form.save');

  function savePlan() {
    const fields = { fiatAmount, frequency, paymentMethodId: card.id };
    const onSuccess = (savedPlan: Plan) => {
      toast.showSuccess(t(plan ? 'recurring.form.saved' : 'recurring.form.started'));
      requestPermission();
      props.onSaved(savedPlan);
    };
    if (plan) {
      const status = isResuming ? 'active' : undefined;
      updatePlan.mutate({ id: plan.id, status, ...fields }, { onSuccess });
    } else {
      createPlan.mutate({ symbol, buyNow, ...fields }, { onSuccess });
    }
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={() => {
        mutation.reset();
        onClose();
      }}
      title={summary}
      confirmLabel={plan ? saveLabel : t('recurring.form.start')}
      loading={mutation.isPending}
      disabled={!isEnabled}
      error={mutation.error ? describeMoneyError(mutation.error) : undefined}
      onConfirm={savePlan}
    >
      <View className="-mt-2">
        <DetailRow
          label={t('recurring.details.howOften')}
          value={t(`recurring.frequency.${frequency}`)}
        />
        <DetailRow label={t('recurring.details.card')} value={card.label} />
        <DetailRow
          label={t('recurring.details.includedFee', { rate: format.rate(draft.feeRate) })}
          value={format.fiat(draft.fee)}
        />
        <DetailRow label={t('recurring.details.eachCharge')} value={format.fiat(fiatAmount)} />
        {!plan && (
          <>
            <Divider className="mt-2" />
            <ListRow
              title={t('recurring.form.buyNow')}
              subtitle={t(
                buyNow ? 'recurring.form.chargedNow' : `recurring.form.firstBuy.${frequency}`,
              )}
              trailing={
                <Switch
                  label={t('recurring.form.buyNow')}
                  value={buyNow}
                  disabled={mutation.isPending}
                  onValueChange={setBuyNow}
                />
              }
            />
          </>
        )}
      </View>
      {plan && plan.frequency !== frequency && (
        <Banner tone="muted" message={t('recurring.form.newSchedule')} />
      )}
    </ConfirmSheet>
  );
}
