import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  DiscardGuard,
  FormEmailField,
  FormFooter,
  FormPasswordField,
  PageIntro,
  Screen,
} from '@/components';
import { CountryField } from './components/CountryField';
import { LegalLinks } from './components/LegalLinks';
import { UsDeclarationField } from './components/UsDeclarationField';
import { useSignUpForm } from './hooks/useSignUpForm';

export function SignUpScreen() {
  const { t } = useTranslation();
  const form = useSignUpForm();
  const { control, setFocus } = form;

  return (
    <Screen className="gap-4">
      <PageIntro title={t('auth.signUpForm.title')} message={t('auth.signUpForm.message')} />
      <FormEmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <FormPasswordField control={control} name="password" isNew />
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
      <View className="-mb-3 mt-auto gap-3 pt-2">
        <LegalLinks />
        <FormFooter label={t('auth.createAccount')} form={form} />
      </View>
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}
