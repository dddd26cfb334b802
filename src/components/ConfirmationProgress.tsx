import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Transfer } from '@/core/query/transfers';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export function ConfirmationProgress({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { confirmations, requiredConfirmations } = transfer;
  const label = t('transfer.confirmations', {
    current: confirmations,
    count: requiredConfirmations,
  });

  return (
    <View className="gap-2">
      <Text variant="label" weight="medium" tone="muted">
        {label}
      </Text>
      <ProgressBar tone="warning" label={label} progress={confirmations / requiredConfirmations} />
    </View>
  );
}
