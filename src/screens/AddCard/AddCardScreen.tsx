import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, ErrorState, Screen, useToast } from '@/components';
import { getErrorMessage, isRefusal, resolveApiUrl } from '@/core/api';
import { useDeviceServices } from '@/core/device';
import { formatCardLabel, useAddCard, useCreateCardForm } from '@/core/query/paymentMethods';
import type { RootScreenProps } from '@/navigation/types';
import { CardFormSkeleton } from './components/CardFormSkeleton';

export function AddCardScreen({ navigation }: RootScreenProps<'AddCard'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { SecureWebForm } = useDeviceServices();
  const [pageStatus, setPageStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { mutate: createForm, data: form, error: formError } = useCreateCardForm();
  const addCard = useAddCard((card) =>
    toast.showSuccess(t('paymentMethods.form.added', { card: formatCardLabel(card) })),
  );

  useEffect(() => createForm(), [createForm]);

  function saveCard() {
    if (form) {
      addCard.mutate(form.formId, { onSuccess: () => navigation.goBack() });
    }
  }

  function restart() {
    addCard.reset();
    setPageStatus('loading');
    createForm();
  }

  const error = addCard.error ?? formError;
  if (error || pageStatus === 'failed') {
    // A refused card needs a new form. After any other failure the entered card can still be saved.
    const canSaveAgain = addCard.error !== null && !isRefusal(addCard.error);
    return (
      <Screen title={t('paymentMethods.add')}>
        <ErrorState
          error={error}
          message={error ? getErrorMessage(error) : t('paymentMethods.form.loadError')}
          onRetry={canSaveAgain ? saveCard : restart}
          className="grow"
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('paymentMethods.add')} scroll={false} padded={false}>
      <Banner
        tone="muted"
        icon={Lock}
        message={t('paymentMethods.securityNote')}
        className="mx-gutter mb-1"
      />
      <View className="flex-1">
        {form && addCard.isIdle && (
          <SecureWebForm
            url={resolveApiUrl(form.url)}
            returnUrl={form.returnUrl}
            accessibilityLabel={t('paymentMethods.form.label')}
            style={StyleSheet.absoluteFill}
            onLoad={() => setPageStatus('loaded')}
            onError={() => setPageStatus('failed')}
            onComplete={saveCard}
          />
        )}
        {(pageStatus === 'loading' || !addCard.isIdle) && <CardFormSkeleton />}
      </View>
    </Screen>
  );
}
