import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components';

export function BookColumnLabels() {
  const { t } = useTranslation();

  return (
    <View className="flex-row justify-between gap-1 pb-1">
      {[t('trade.price'), t('trade.amount')].map((label) => (
        <Text key={label} variant="caption" tone="muted" maxFontSizeMultiplier={1}>
          {label}
        </Text>
      ))}
    </View>
  );
}
