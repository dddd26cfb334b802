import MapPin from 'lucide-react-native/icons/map-pin';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  FormEmailField,
  FormFooter,
  FormPasswordField,
  PageIntro,
  Screen,
} from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { SecondFactorStep } from './components/SecondFactorStep';
import { useSignInForm } from './hooks/useSignInForm';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { form, secondFactorStep } = useSignInForm();
  const { control, setFocus, submit } = form;
  const email = useWatch({ control, name: 'email' });

  if (secondFactorStep) {
    return <SecondFactorStep {...secondFactorStep} />;
  }

  return (
    <Screen className="gap-4" footer={<FormFooter label={t('auth.signIn')} form={form} />}>
      <PageIntro title={t('auth.signInForm.title')} message={t('auth.signInForm.message')} />
      <FormEmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <FormPasswordField control={control} name="password" onSubmitEditing={submit} />
      <Button
        label={t('auth.reset.link')}
        variant="ghost"
        size="small"
        className="-mr-3 -mt-1 self-end"
        onPress={() => navigation.navigate('ForgotPassword', { email })}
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
