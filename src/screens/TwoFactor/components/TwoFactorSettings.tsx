import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  CredentialsSheet,
  FeatureHero,
  Icon,
  ListRow,
  Screen,
  useToast,
} from '@/components';
import {
  useDisableTwoFactor,
  useRegenerateRecoveryCodes,
  useSecurityStatus,
} from '@/core/query/security';

interface TwoFactorSettingsProps {
  onNewRecoveryCodes: (codes: string[]) => void;
}

export function TwoFactorSettings({ onNewRecoveryCodes }: TwoFactorSettingsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const count = useSecurityStatus().data?.recoveryCodeCount;
  const disableTwoFactor = useDisableTwoFactor();
  const regenerateCodes = useRegenerateRecoveryCodes();
  const [openSheet, setOpenSheet] = useState<'regenerate' | 'disable' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      title={t('twoFactor.title')}
      className="gap-4"
      footer={
        <Button
          label={t('twoFactor.disable.action')}
          variant="danger"
          onPress={() => setOpenSheet('disable')}
        />
      }
    >
      <FeatureHero
        icon={ShieldCheck}
        satelliteIcons={[Smartphone, KeyRound, LogIn]}
        tone="up"
        title={t('twoFactor.on.title')}
        message={t('twoFactor.intro.usage')}
      />
      <Card padding="rows">
        <ListRow
          leading={<Icon icon={KeyRound} tone="muted" />}
          title={t('twoFactor.regenerate.action')}
          subtitle={count === undefined ? undefined : t('twoFactor.on.codesLeft', { count })}
          chevron
          onPress={() => setOpenSheet('regenerate')}
        />
      </Card>
      <CredentialsSheet
        visible={openSheet === 'regenerate'}
        title={t('twoFactor.regenerate.action')}
        message={t('twoFactor.regenerate.message')}
        confirmLabel={t('twoFactor.regenerate.confirm')}
        onClose={closeSheet}
        onSubmit={async (credentials) =>
          onNewRecoveryCodes((await regenerateCodes.mutateAsync(credentials)).recoveryCodes)
        }
      />
      <CredentialsSheet
        visible={openSheet === 'disable'}
        title={t('twoFactor.disable.title')}
        message={t('twoFactor.disable.message')}
        confirmLabel={t('twoFactor.disable.action')}
        destructive
        onClose={closeSheet}
        onSubmit={async (credentials) => {
          await disableTwoFactor.mutateAsync(credentials);
          toast.showInfo(t('twoFactor.disable.done'));
        }}
      />
    </Screen>
  );
}
