import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '@/components';
import { useSignOut } from '@/core/query/auth';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('profile.signOut')}
        icon={LogOut}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        destructive
        loading={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
