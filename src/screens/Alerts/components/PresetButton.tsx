import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { getChangeTone, Text } from '@/components';
import { joinClasses, useFormatter } from '@/utils';

/** A longer price needs half of the row instead of a quarter. */
const MAX_NARROW_PRICE_LENGTH = 8;

interface PresetButtonProps {
  /** A signed fraction of the current price. */
  change: string;
  priceText: string;
  disabled: boolean;
  onPress: () => void;
}

export function PresetButton({ change, priceText, disabled, onPress }: PresetButtonProps) {
  const { t } = useTranslation();
  const changeText = useFormatter().percent(change, { decimals: 0, signed: true });

  return (
    <Pressable
      role="button"
      aria-label={t('alerts.sheet.preset', { price: priceText, change: changeText })}
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-16 grow items-center justify-center rounded-control bg-raised py-2 active:opacity-70',
        priceText.length > MAX_NARROW_PRICE_LENGTH ? 'basis-2/5' : 'basis-1/5',
        disabled && 'opacity-40',
      )}
    >
      <Text weight="semibold" tone={getChangeTone(change)} maxFontSizeMultiplier={1.15}>
        {changeText}
      </Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.1}>
        {priceText}
      </Text>
    </Pressable>
  );
}
