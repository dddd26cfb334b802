import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useCopyText } from './useCopyText';

interface CopyableTextProps {
  label: string;
  value: string;
  /** Shown in place of `value`, for example in groups. */
  displayText?: string;
}

export function CopyableText({ label, value, displayText = value }: CopyableTextProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <FieldFrame label={label}>
      <View className="min-h-button flex-row items-center gap-2 rounded-control bg-raised py-2 pl-3.5 pr-1">
        <Text selectable weight="medium" className="min-w-0 flex-1">
          {displayText}
        </Text>
        <IconButton
          icon={Copy}
          iconSize={20}
          tone="brand"
          label={t('components.copy')}
          onPress={() => copyText(value)}
        />
      </View>
    </FieldFrame>
  );
}
