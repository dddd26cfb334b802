import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  QueryState,
  Screen,
  SettingsRow,
  SettingsSection,
  SkeletonRows,
} from '@/components';
import { useSecurityStatus } from '@/core/query/security';
import { useUser } from '@/core/query/user';
import type { RootScreenProps } from '@/navigation/types';
import { useFormatter } from '@/utils';
import { AppLockRow } from './components/AppLockRow';
import { ProtectionSummary } from './components/ProtectionSummary';

export function SecurityScreen({ navigation }: RootScreenProps<'Security'>) {
  const { t } = useTranslation();
  const format = useFormatter();
  const userQuery = useUser();
  const statusQuery = useSecurityStatus();
  const status = statusQuery.data;
  const formatState = (isOn: boolean) => t(isOn ? 'profile.on' : 'profile.off');

  return (
    <Screen title={t('security.title')} className="gap-6" onRefresh={statusQuery.refetch}>
      {status?.withdrawalsPausedUntil ? (
        <Banner
          message={t('security.paused', {
            time: format.shortDateTime(status.withdrawalsPausedUntil),
          })}
        />
      ) : null}
      {userQuery.data && <ProtectionSummary user={userQuery.data} />}
      <QueryState query={userQuery} skeleton={<SkeletonRows count={3} />}>
        {(user) => (
          <SettingsSection title={t('security.sections.signIn')}>
            <SettingsRow
              icon={ShieldCheck}
              title={t('twoFactor.title')}
              value={formatState(user.twoFactorEnabled)}
              onPress={() => navigation.navigate('TwoFactor')}
            />
            <SettingsRow
              icon={RectangleEllipsis}
              title={t('security.password.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <SettingsRow
              icon={Mail}
              title={t('auth.email.label')}
              value={t(`security.email.${user.emailConfirmed ? 'confirmed' : 'unconfirmed'}`)}
              onPress={user.emailConfirmed ? undefined : () => navigation.navigate('ConfirmEmail')}
            />
          </SettingsSection>
        )}
      </QueryState>
      <SettingsSection title={t('security.sections.devices')}>
        <AppLockRow />
        <SettingsRow
          icon={MonitorSmartphone}
          title={t('security.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
      </SettingsSection>
      <SettingsSection title={t('security.sections.sending')}>
        <SettingsRow
          icon={ListChecks}
          title={t('security.allowlist.title')}
          value={
            status?.allowlistEndsAt
              ? t('security.allowlist.ending')
              : status && formatState(status.allowlistEnabled)
          }
          onPress={() => navigation.navigate('Allowlist')}
        />
      </SettingsSection>
    </Screen>
  );
}
