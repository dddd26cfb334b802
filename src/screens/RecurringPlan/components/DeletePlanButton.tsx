import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton, useToast } from '@/components';
import { getErrorMessage } from '@/core/api';
import { useDeletePlan } from '@/core/query/recurring';
import { useIsOffline } from '@/stores';

export function DeletePlanButton({ planId }: { planId: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletePlan = useDeletePlan(() => {
    toast.showSuccess(t('recurring.delete.done'));
    navigation.goBack();
  });

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('recurring.delete.label')}
        disabled={isOffline}
        onPress={() => {
          deletePlan.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('recurring.delete.title')}
        message={t('recurring.delete.message')}
        confirmLabel={t('recurring.delete.confirm')}
        destructive
        loading={deletePlan.isPending}
        error={deletePlan.error ? getErrorMessage(deletePlan.error) : undefined}
        onConfirm={() => deletePlan.mutate(planId)}
      />
    </>
  );
}
