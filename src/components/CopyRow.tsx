import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useCopyText } from './useCopyText';

interface CopyRowProps {
  label: string;
  value: string;
  /** The name of the copy button, for a screen reader. */
  copyLabel: string;
  /** Replaces the plain text of `value`. */
  children?: ReactNode;
}

/** A long value under its label, with a button that copies it. */
export function CopyRow({ label, value, copyLabel, children }: CopyRowProps) {
  const copyText = useCopyText();

  return (
    <View className="flex-row items-center gap-1 py-[7px]">
      <View className="flex-1 gap-1">
        <Text tone="muted">{label}</Text>
        {children ?? <Text weight="semibold">{value}</Text>}
      </View>
      <IconButton
        icon={Copy}
        iconSize={18}
        tone="muted"
        label={copyLabel}
        onPress={() => copyText(value)}
        className="-mr-3"
      />
    </View>
  );
}
