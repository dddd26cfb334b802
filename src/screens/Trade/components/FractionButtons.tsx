import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components';
import { useFormatter } from '@/utils';

const FRACTIONS = ['0.25', '0.5', '0.75', '1'];

/** Presets of the quantity, as fractions of the available funds. */
export function FractionButtons({ onSelect }: { onSelect: (fraction: string) => void }) {
  const { t } = useTranslation();
  const format = useFormatter();

  return (
    <View className="flex-row gap-1">
      {FRACTIONS.map((fraction) => (
        <Pressable
          key={fraction}
          role="button"
          hitSlop={{ top: 6, bottom: 6 }}
          onPress={() => onSelect(fraction)}
          className="min-h-8 grow items-center justify-center rounded-lg bg-raised active:opacity-60"
        >
          <Text variant="caption" weight="semibold" tone="muted" maxFontSizeMultiplier={1.1}>
            {fraction === '1' ? t('components.max') : format.rate(fraction).replace(/\s/, '')}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
