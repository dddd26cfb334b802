import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { applyKeypadKey, joinClasses, type KeypadKey, useFormatter } from '@/utils';
import { Icon } from './Icon';
import { Text } from './Text';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'delete'],
];

interface KeypadProps {
  /** Digits with `.` as the separator in every locale. `format.typedAmount` displays it. */
  value: string;
  onChange: (value: string) => void;
  decimals: number;
  /** Keys 44 points high, for a short screen. */
  compact?: boolean;
}

/** Edits an amount as a string, and disables each key that would make it invalid. */
export function Keypad({ value, onChange, decimals, compact = false }: KeypadProps) {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatter();
  const labels: Partial<Record<KeypadKey, string>> = {
    '.': t('components.keypad.decimalSeparator'),
    delete: t('components.keypad.delete'),
  };

  function renderKey(key: KeypadKey) {
    const nextValue = applyKeypadKey(value, key, decimals);
    const isDisabled = nextValue === value;
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={labels[key] ?? key}
        disabled={isDisabled}
        onPress={() => onChange(nextValue)}
        onLongPress={key === 'delete' ? () => onChange('') : undefined}
        className={joinClasses(
          'flex-1 items-center justify-center rounded-control active:bg-raised',
          compact ? 'h-touch' : 'h-[58px]',
          isDisabled && 'opacity-40',
        )}
      >
        {key === 'delete' ? (
          <Icon icon={Delete} size={26} />
        ) : (
          <Text variant="title" weight="medium">
            {key === '.' ? decimalSeparator : key}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join('')} className="flex-row">
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}
