import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Banner, Button, FormEmailField, FormTextField, PageIntro, Screen } from '@/components';
import { useSignInForm } from './hooks/useSignInForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const { control, setFocus, submit, isSubmitting, errorMessage } = useSignInForm();

  return (
    <Screen
      className="gap-4"
      footer={
        <>
          {errorMessage ? <Banner tone="down" message={errorMessage} /> : null}
          <Button label={t('auth.signIn')} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <PageIntro title={t('auth.signInForm.title')} message={t('auth.signInForm.message')} />
      <FormEmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password.label')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => isSubmitting || submit()}
      />
      <Banner
        tone="muted"
        icon={MapPin}
        message={t('auth.signInForm.locationNote')}
        className="mt-auto"
      />
    </Screen>
  );
}
