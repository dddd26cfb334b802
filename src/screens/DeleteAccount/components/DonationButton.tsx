import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Text } from '@/components';
import { getErrorMessage, type Schemas } from '@/core/api';
import { useDonateToFund } from '@/core/query/deletion';
import { useIsOffline } from '@/stores';

interface DonationButtonProps {
  donation: Schemas['DonationRequest'];
  /** What is given, as the confirmation lists it. */
  itemLabels: string[];
}

export function DonationButton({ donation, itemLabels }: DonationButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const donate = useDonateToFund();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  return (
    <>
      <Button
        label={t('deletion.donation.action')}
        icon={HandHeart}
        variant="secondary"
        size="medium"
        className="mb-4 mt-1"
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('deletion.donation.title')}
        message={t('deletion.donation.message')}
        confirmLabel={t('deletion.donation.confirm')}
        destructive
        loading={donate.isPending}
        error={donate.error ? getErrorMessage(donate.error) : undefined}
        onConfirm={() => donate.mutate(donation, { onSuccess: closeSheet })}
        onClose={closeSheet}
      >
        <Text weight="semibold" className="pb-2">
          {itemLabels.join('\n')}
        </Text>
      </ConfirmSheet>
    </>
  );
}
