import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CredentialsSheet, Text } from '@/components';
import type { Schemas } from '@/core/api';
import { useDonateToFund } from '@/core/query/deletion';
import { useIsOffline } from '@/stores';

interface DonationButtonProps {
  donation: Omit<Schemas['DonationRequest'], 'password' | 'totpCode'>;
  /** What is given, as the confirmation lists it. */
  itemLabels: string[];
  /** Replaces the confirmation's usual message. */
  warning?: string;
}

export function DonationButton({ donation, itemLabels, warning }: DonationButtonProps) {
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
      <CredentialsSheet
        visible={isConfirming}
        title={t('deletion.donation.title')}
        message={warning ?? t('deletion.donation.message')}
        confirmLabel={t('deletion.donation.confirm')}
        destructive
        onSubmit={async ({ password, code }) => {
          await donate.mutateAsync({ ...donation, password, totpCode: code });
          closeSheet();
        }}
        onClose={closeSheet}
      >
        <Text weight="semibold">{itemLabels.join('\n')}</Text>
      </CredentialsSheet>
    </>
  );
}
