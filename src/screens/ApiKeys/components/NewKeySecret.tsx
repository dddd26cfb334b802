import { useTranslation } from 'react-i18next';
import { Banner, Button, CopyableText, DiscardGuard, Outcome, Screen } from '@/components';

export function NewKeySecret({ secret, onDone }: { secret: string; onDone: () => void }) {
  const { t } = useTranslation();

  return (
    <Screen
      header={null}
      className="gap-4"
      footer={<Button label={t('apiKeys.created.done')} onPress={onDone} />}
    >
      <Outcome
        status="success"
        title={t('apiKeys.created.title')}
        message={t('apiKeys.created.message')}
      />
      <CopyableText label={t('apiKeys.key')} value={secret} />
      <Banner message={t('apiKeys.created.warning')} />
      <DiscardGuard hasUnsavedInput message={t('apiKeys.created.message')} />
    </Screen>
  );
}
