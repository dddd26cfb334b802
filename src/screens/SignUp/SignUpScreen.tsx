import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, FormEmailField, FormTextField, PageIntro, Screen } from '@/components';
import { MIN_PASSWORD_LENGTH } from '@/core/credentialSchemas';
import { CountryField } from './components/CountryField';
import { UsDeclarationField } from './components/UsDeclarationField';
import { useSignUpForm } from './hooks/useSignUpForm';

export function SignUpScreen() {
  const { t } = useTranslation();
  const { control, setFocus, submit, isSubmitting, errorMessage } = useSignUpForm();

  return (
    <Screen className="gap-4">
      <PageIntro title={t('auth.signUpForm.title')} message={t('auth.signUpForm.message')} />
      <FormEmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password.label')}
        hint={t('auth.password.hint', { minimum: MIN_PASSWORD_LENGTH })}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="country"
        render={({ field, fieldState: { error } }) => (
          <CountryField value={field.value} error={error?.message} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="usDeclared"
        render={({ field, fieldState: { error } }) => (
          <UsDeclarationField
            value={field.value}
            error={error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {/* Not a pinned footer, which on a small phone would hide the declaration and its error. */}
      <View className="mt-auto gap-3 pt-2">
        {errorMessage ? <Banner tone="down" message={errorMessage} /> : null}
        <Button label={t('auth.createAccount')} loading={isSubmitting} onPress={submit} />
      </View>
    </Screen>
  );
}
