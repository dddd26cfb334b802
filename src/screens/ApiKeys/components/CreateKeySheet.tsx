import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { ConfirmSheet, FormTextField, ListRow, type SheetControlProps, Switch } from '@/components';
import { useCreateApiKey } from '@/core/query/apiKeys';
import { useServerForm } from '@/core/useServerForm';

const MAX_NAME_LENGTH = 40;

interface CreateKeySheetProps extends SheetControlProps {
  onCreated: (secret: string) => void;
}

export function CreateKeySheet({ onCreated, ...sheetProps }: CreateKeySheetProps) {
  const { t } = useTranslation();
  const createApiKey = useCreateApiKey();
  const form = useServerForm({
    schema: z.object({
      name: z.string().trim().min(1, t('apiKeys.form.nameRequired')),
      canTrade: z.boolean(),
    }),
    defaultValues: { name: '', canTrade: false },
    fieldsByErrorCode: { text_invalid: 'name', text_too_long: 'name' },
    onSubmit: async ({ name, canTrade }) => {
      const { secret } = await createApiKey.mutateAsync({
        name,
        scopes: canTrade ? ['read', 'trade'] : ['read'],
      });
      sheetProps.onClose();
      onCreated(secret);
    },
  });

  return (
    <ConfirmSheet
      title={t('apiKeys.form.title')}
      message={t('apiKeys.form.message')}
      confirmLabel={t('apiKeys.form.submit')}
      loading={form.isSubmitting}
      error={form.errorMessage}
      onConfirm={form.submit}
      {...sheetProps}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('apiKeys.form.name')}
        placeholder={t('apiKeys.form.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <Controller
        control={form.control}
        name="canTrade"
        render={({ field }) => (
          <ListRow
            title={t('apiKeys.form.allowTrading')}
            subtitle={t('apiKeys.form.tradingHint')}
            trailing={
              <Switch
                label={t('apiKeys.form.allowTrading')}
                value={field.value}
                onValueChange={field.onChange}
              />
            }
          />
        )}
      />
    </ConfirmSheet>
  );
}
