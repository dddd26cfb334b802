import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, ConfirmSheet, Sheet, useToast } from '@/components';
import { getErrorMessage } from '@/core/api';
import {
  formatCardLabel,
  type PaymentMethod,
  useRemoveCard,
  useSetDefaultCard,
} from '@/core/query/paymentMethods';
import { useIsOffline } from '@/stores';
import { CardRow } from './CardRow';
import { PausedPlansWarning } from './PausedPlansWarning';

/** A card's row, and the sheets that make it the default or remove it. */
export function ManagedCard({ card }: { card: PaymentMethod }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const cardLabel = formatCardLabel(card);
  const [openSheet, setOpenSheet] = useState<'actions' | 'removal' | null>(null);
  const setDefaultCard = useSetDefaultCard(() => {
    setOpenSheet(null);
    toast.showSuccess(t('paymentMethods.defaultSet', { card: cardLabel }));
  });
  const removeCard = useRemoveCard(() => toast.showSuccess(t('paymentMethods.removed')));

  function closeSheet() {
    setOpenSheet(null);
    setDefaultCard.reset();
    removeCard.reset();
  }

  return (
    <>
      <CardRow card={card} disabled={isOffline} onPress={() => setOpenSheet('actions')} />
      <Sheet visible={openSheet === 'actions'} title={cardLabel} onClose={closeSheet}>
        <View className="gap-3">
          {setDefaultCard.isError && (
            <Banner tone="down" message={getErrorMessage(setDefaultCard.error)} />
          )}
          {!card.isDefault && (
            <Button
              label={t('paymentMethods.makeDefault')}
              variant="secondary"
              loading={setDefaultCard.isPending}
              onPress={() => setDefaultCard.mutate(card.id)}
            />
          )}
          <Button
            label={t('paymentMethods.remove')}
            variant="danger"
            onPress={() => setOpenSheet('removal')}
          />
        </View>
      </Sheet>
      <ConfirmSheet
        visible={openSheet === 'removal'}
        title={t('paymentMethods.removeTitle', { card: cardLabel })}
        message={t('paymentMethods.removeMessage')}
        confirmLabel={t('paymentMethods.remove')}
        destructive
        loading={removeCard.isPending}
        error={removeCard.isError ? getErrorMessage(removeCard.error) : undefined}
        onConfirm={() => removeCard.mutate(card.id)}
        onClose={closeSheet}
      >
        <PausedPlansWarning cardId={card.id} />
      </ConfirmSheet>
    </>
  );
}
