import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  CopyableText,
  QueryState,
  Sheet,
  type SheetControlProps,
  SkeletonRows,
  useToast,
} from '@/components';
import { useDeviceServices } from '@/core/device';
import { useConfig } from '@/core/query/config';

/** Tells a user with neither the authenticator nor a recovery code how to reach support. */
export function LostAccessSheet(props: SheetControlProps) {
  const { t } = useTranslation();
  const configQuery = useConfig();

  return (
    <Sheet title={t('auth.lostAccess.title')} subtitle={t('auth.lostAccess.message')} {...props}>
      <View className="gap-3">
        <QueryState query={configQuery} skeleton={<SkeletonRows count={2} />}>
          {({ supportEmail }) =>
            supportEmail ? (
              <SupportContact email={supportEmail} />
            ) : (
              <Banner tone="muted" icon={Mail} message={t('auth.lostAccess.noAddress')} />
            )
          }
        </QueryState>
        <Button label={t('components.close')} variant="secondary" onPress={props.onClose} />
      </View>
    </Sheet>
  );
}

function SupportContact({ email }: { email: string }) {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const toast = useToast();

  function openMailApp() {
    system.openUrl(`mailto:${email}`).catch(() => toast.showInfo(t('auth.lostAccess.noMailApp')));
  }

  return (
    <>
      <CopyableText label={t('auth.lostAccess.address')} value={email} />
      <Button label={t('auth.lostAccess.write')} icon={Mail} onPress={openMailApp} />
    </>
  );
}
