import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's name for a screen reader. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      label={props.placeholder}
      hideLabel
      compact
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} size={18} tone="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            tone="muted"
            label={t('components.clearSearch')}
            onPress={() => props.onChangeText('')}
            className="-my-px -mr-3"
          />
        )
      }
      {...props}
    />
  );
}
