import BookUser from 'lucide-react-native/icons/book-user';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  FeatureHero,
  FeatureList,
  ListRow,
  QueryState,
  Screen,
  SkeletonRows,
  Switch,
} from '@/components';
import { getErrorMessage } from '@/core/api';
import { useSecurityStatus, useUpdateAllowlist } from '@/core/query/security';
import type { RootScreenProps } from '@/navigation/types';
import { useFormatter } from '@/utils';

export function AllowlistScreen({ navigation }: RootScreenProps<'Allowlist'>) {
  const { t } = useTranslation();
  const format = useFormatter();
  const statusQuery = useSecurityStatus();
  const updateAllowlist = useUpdateAllowlist();
  const [change, setChange] = useState<'enable' | 'disable'>('enable');
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  function requestChange(isEnabled: boolean) {
    updateAllowlist.reset();
    setChange(isEnabled ? 'enable' : 'disable');
    setIsConfirming(true);
  }

  return (
    <Screen
      title={t('security.allowlist.title')}
      className="gap-4"
      footer={
        <Button
          variant="secondary"
          icon={BookUser}
          label={t('security.allowlist.addressBook')}
          onPress={() => navigation.navigate('AddressBook')}
        />
      }
    >
      <FeatureHero
        icon={ListChecks}
        satelliteIcons={[BookUser, Clock, Mail]}
        title={t('security.allowlist.heading')}
        message={t('security.allowlist.rule')}
      />
      <QueryState query={statusQuery} skeleton={<SkeletonRows count={1} />}>
        {({ allowlistEnabled, allowlistEndsAt }) => (
          <>
            <Card padding="rows">
              <ListRow
                title={t('security.allowlist.switch')}
                trailing={
                  <Switch
                    label={t('security.allowlist.switch')}
                    value={allowlistEnabled}
                    onValueChange={requestChange}
                  />
                }
              />
            </Card>
            {allowlistEndsAt ? (
              <Banner
                icon={Clock}
                message={t('security.allowlist.endsAt', {
                  time: format.shortDateTime(allowlistEndsAt),
                })}
              />
            ) : null}
          </>
        )}
      </QueryState>
      <FeatureList
        items={[
          { icon: Clock, text: t('security.allowlist.delay') },
          { icon: Mail, text: t('security.allowlist.mail') },
        ]}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t(`security.allowlist.${change}.title`)}
        message={t(`security.allowlist.${change}.message`)}
        confirmLabel={t(`security.allowlist.${change}.confirm`)}
        destructive={change === 'disable'}
        loading={updateAllowlist.isPending}
        error={updateAllowlist.error ? getErrorMessage(updateAllowlist.error) : undefined}
        onConfirm={() => updateAllowlist.mutate(change === 'enable', { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </Screen>
  );
}
