import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components';

export function BookColumnLabels({ maxFontScale }: { maxFontScale: number }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap justify-between gap-x-1 pb-1">
      {[t('trade.price'), t('trade.amount')].map((label) => (
        <Text key={label} variant="caption" tone="muted" maxFontSizeMultiplier={maxFontScale}>
          {label}
        </Text>
      ))}
    </View>
  );
}
