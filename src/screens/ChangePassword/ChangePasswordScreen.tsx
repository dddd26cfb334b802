import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  Banner,
  DiscardGuard,
  FormFooter,
  FormPasswordField,
  FormSecondFactorField,
  Screen,
  useToast,
} from '@/components';
import {
  createNewPasswordSchema,
  createPasswordSchema,
  createSecondFactorSchema,
  mapSecondFactorErrors,
} from '@/core/credentialSchemas';
import { useChangePassword } from '@/core/query/security';
import { useUser } from '@/core/query/user';
import { useServerForm } from '@/core/useServerForm';
import type { RootScreenProps } from '@/navigation/types';

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const hasSecondFactor = useUser().data?.twoFactorEnabled ?? false;
  const changePassword = useChangePassword();
  const form = useServerForm({
    schema: z.object({
      currentPassword: createPasswordSchema(t),
      newPassword: createNewPasswordSchema(t),
      totpCode: hasSecondFactor ? createSecondFactorSchema(t) : z.string(),
    }),
    defaultValues: { currentPassword: '', newPassword: '', totpCode: '' },
    fieldsByErrorCode: {
      wrong_password: 'currentPassword',
      password_unchanged: 'newPassword',
      invalid_password_length: 'newPassword',
      ...mapSecondFactorErrors('totpCode'),
    },
    onSubmit: async (values) => {
      await changePassword.mutateAsync(values);
      toast.showSuccess(t('security.password.done'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('security.password.title')}
      className="gap-4"
      footer={<FormFooter label={t('security.password.title')} form={form} />}
    >
      <Banner tone="muted" message={t('security.password.consequences')} />
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth.password.current')}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.password.new')}
        isNew
        onSubmitEditing={hasSecondFactor ? undefined : form.submit}
      />
      {hasSecondFactor && <FormSecondFactorField control={form.control} name="totpCode" />}
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}
