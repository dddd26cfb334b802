import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, useToast } from '@/components';
import { getErrorMessage } from '@/core/api';
import { useMoneyActions } from '@/core/money';
import { type Plan, useUpdatePlan } from '@/core/query/recurring';

export function PlanActions({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { isEnabled, isOffline } = useMoneyActions();
  const updatePlan = useUpdatePlan();
  const isActive = plan.status === 'active';
  const openEditor = () => navigation.navigate('RecurringEdit', { planId: plan.id });

  function toggleStatus() {
    updatePlan.mutate(
      { id: plan.id, status: isActive ? 'paused' : 'active' },
      {
        onSuccess: () => toast.showSuccess(t(isActive ? 'recurring.paused' : 'recurring.resumed')),
        onError: (error) => toast.showError(getErrorMessage(error)),
      },
    );
  }

  if (plan.pauseReason === 'card_removed') {
    return (
      <Button
        label={t('recurring.actions.chooseCard')}
        disabled={!isEnabled}
        onPress={openEditor}
      />
    );
  }
  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('recurring.actions.edit')}
        disabled={!isEnabled}
        onPress={openEditor}
        className="flex-1"
      />
      <Button
        variant={isActive ? 'secondary' : 'primary'}
        icon={isActive ? Pause : Play}
        label={t(isActive ? 'recurring.actions.pause' : 'recurring.actions.resume')}
        disabled={isActive ? isOffline : !isEnabled}
        loading={updatePlan.isPending}
        onPress={toggleStatus}
        className="flex-1"
      />
    </View>
  );
}
