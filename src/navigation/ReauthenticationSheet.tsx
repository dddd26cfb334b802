import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialsSheet } from '@/components';
import { useReauthenticate } from '@/core/query/security';
import { finishReauthentication, useIsReauthenticationRequested } from '@/stores/reauthentication';

function cancelReauthentication() {
  finishReauthentication(false);
}

/** Asks for the password, over whichever screen is open, when the server requires it for a request. */
export function ReauthenticationSheet() {
  const { t } = useTranslation();
  const isRequested = useIsReauthenticationRequested();
  const reauthenticate = useReauthenticate();

  // A request of an ended session must not be repeated as the next user.
  useEffect(() => cancelReauthentication, []);

  return (
    <CredentialsSheet
      visible={isRequested}
      title={t('auth.reauthenticate.title')}
      message={t('auth.reauthenticate.message')}
      confirmLabel={t('auth.reauthenticate.confirm')}
      onClose={cancelReauthentication}
      onSubmit={async ({ password, code }) => {
        await reauthenticate.mutateAsync({ password, totpCode: code });
        reauthenticate.reset();
        finishReauthentication(true);
      }}
    />
  );
}
