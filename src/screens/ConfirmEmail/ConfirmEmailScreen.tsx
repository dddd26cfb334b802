import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  FormEmailCodeField,
  FormFooter,
  PageIntro,
  QueryState,
  Screen,
  useToast,
} from '@/components';
import { createNumericCodeSchema, mapEmailCodeErrors } from '@/core/credentialSchemas';
import { useConfirmEmail } from '@/core/query/security';
import { useUser } from '@/core/query/user';
import { useServerForm } from '@/core/useServerForm';
import type { RootScreenProps } from '@/navigation/types';

export function ConfirmEmailScreen({ navigation }: RootScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const userQuery = useUser();
  const confirmEmail = useConfirmEmail();
  const form = useServerForm({
    schema: z.object({ code: createNumericCodeSchema(t) }),
    defaultValues: { code: '' },
    fieldsByErrorCode: mapEmailCodeErrors('code'),
    onSubmit: async (values) => {
      await confirmEmail.mutateAsync(values);
      toast.showSuccess(t('security.email.done'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      className="gap-4"
      footer={<FormFooter label={t('security.email.confirm')} form={form} />}
    >
      <QueryState query={userQuery}>
        {({ email }) => (
          <>
            <PageIntro title={t('security.email.title')} message={t('auth.code.sent', { email })} />
            <FormEmailCodeField
              control={form.control}
              name="code"
              purpose="confirmEmail"
              email={email}
              autoFocus
              onComplete={form.submit}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
