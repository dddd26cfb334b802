import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CODE_LENGTH } from '@/core/credentialSchemas';
import { Button } from './Button';
import { CodeInput } from './CodeInput';
import { FieldFrame } from './FieldFrame';
import { FormTextField } from './FormTextField';

export interface CodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  autoFocus?: boolean;
  /** Called when the last digit is entered. */
  onComplete?: () => void;
}

/** A labelled `CodeInput` bound to react-hook-form. */
export function FormCodeField<Values extends FieldValues>({
  control,
  name,
  label,
  autoFocus,
  onComplete,
}: CodeFieldProps<Values> & { label: string }) {
  const { field, fieldState } = useController({ control, name });

  function changeCode(code: string) {
    const isChanged = code !== field.value;
    field.onChange(code);
    if (isChanged && code.length === CODE_LENGTH) onComplete?.();
  }

  return (
    <FieldFrame label={label}>
      <CodeInput
        ref={field.ref}
        label={label}
        value={field.value}
        onChangeText={changeCode}
        error={fieldState.error?.message}
        autoFocus={autoFocus}
      />
    </FieldFrame>
  );
}

/** Takes a TOTP code or, on request, a recovery code. */
export function FormSecondFactorField<Values extends FieldValues>(props: CodeFieldProps<Values>) {
  const { t } = useTranslation();
  const { control, name, onComplete } = props;
  const { field } = useController({ control, name });
  const [isRecovery, setIsRecovery] = useState(false);

  function toggleCodeKind() {
    field.onChange('');
    setIsRecovery(!isRecovery);
  }

  return (
    <View className="gap-1">
      {isRecovery ? (
        <FormTextField
          control={control}
          name={name}
          label={t('auth.secondFactor.recoveryLabel')}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={onComplete}
        />
      ) : (
        <FormCodeField label={t('auth.secondFactor.label')} {...props} />
      )}
      <Button
        label={t(isRecovery ? 'auth.secondFactor.useApp' : 'auth.secondFactor.useRecovery')}
        variant="ghost"
        size="medium"
        onPress={toggleCodeKind}
      />
    </View>
  );
}
