import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet, DetailRow, IconBadge, ListRow } from '@/components';
import { getErrorMessage, type Schemas } from '@/core/api';
import { useRevokeSession } from '@/core/query/security';
import { useFormatter } from '@/utils';

export function DeviceRow({ session }: { session: Schemas['DeviceSession'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const revokeSession = useRevokeSession();
  const [isOpen, setIsOpen] = useState(false);
  const name = session.deviceName ?? t('security.devices.unknown');

  if (session.isCurrent) {
    return (
      <ListRow
        leading={<IconBadge icon={Smartphone} tone="brand" />}
        title={name}
        subtitle={t('security.devices.current')}
      />
    );
  }

  return (
    <>
      <ListRow
        leading={<IconBadge icon={Smartphone} />}
        title={name}
        subtitle={t('security.devices.lastActive', {
          time: format.shortDateTime(session.lastActiveAt),
        })}
        chevron
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        visible={isOpen}
        title={name}
        confirmLabel={t('security.devices.revoke')}
        destructive
        loading={revokeSession.isPending}
        error={revokeSession.error ? getErrorMessage(revokeSession.error) : undefined}
        onConfirm={() => revokeSession.mutate(session.id)}
        onClose={() => {
          revokeSession.reset();
          setIsOpen(false);
        }}
      >
        <View>
          <DetailRow
            label={t('security.devices.signedIn')}
            value={format.dateTime(session.createdAt)}
          />
          {session.ipAddress ? (
            <DetailRow label={t('security.devices.ipAddress')} value={session.ipAddress} />
          ) : null}
        </View>
      </ConfirmSheet>
    </>
  );
}
