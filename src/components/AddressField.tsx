import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceServices } from '@/core/device';
import type { TransferNetwork } from '@/core/query/transfers';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { useToast } from './Toast';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
} as const;

interface AddressFieldProps extends Omit<TextFieldProps, 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
  onScan: () => void;
}

/** It has several lines, so that the whole address stays visible. */
export function AddressField({ onScan, ...props }: AddressFieldProps) {
  const { t } = useTranslation();
  const { clipboard } = useDeviceServices();
  const toast = useToast();

  async function pasteAddress() {
    const text = (await clipboard.getText()).trim();
    if (text === '') toast.showInfo(t('transfer.emptyClipboard'));
    else props.onChangeText(text);
  }

  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      multiline
      submitBehavior="blurAndSubmit"
      textAlignVertical="top"
      placeholder={t('transfer.addressPlaceholder')}
      inputClassName="min-h-[84px] font-medium"
      trailing={
        <View className="-mr-3 flex-row items-center self-start">
          {props.value === '' && (
            <Button
              variant="ghost"
              size="small"
              label={t('transfer.paste')}
              onPress={pasteAddress}
            />
          )}
          <IconButton icon={ScanLine} tone="brand" label={t('send.scan.title')} onPress={onScan} />
        </View>
      }
      {...props}
    />
  );
}

interface MemoFieldProps extends Omit<TextFieldProps, 'label'> {
  memoKind: NonNullable<TransferNetwork['memoKind']>;
}

export function MemoField({ memoKind, ...props }: MemoFieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      label={t(`transfer.memo.${memoKind}`)}
      hint={t('transfer.memoHint')}
      inputMode={memoKind === 'tag' ? 'numeric' : 'text'}
      {...props}
    />
  );
}
