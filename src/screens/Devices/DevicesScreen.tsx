import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, QueryState, Screen, SkeletonRows } from '@/components';
import { useSessions } from '@/core/query/security';
import type { RootScreenProps } from '@/navigation/types';
import { DeviceRow } from './components/DeviceRow';

export function DevicesScreen({ navigation }: RootScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const sessionsQuery = useSessions();

  return (
    <Screen title={t('security.devices.title')} className="gap-4" onRefresh={sessionsQuery.refetch}>
      <QueryState
        query={sessionsQuery}
        skeleton={
          <Card padding="rows">
            <SkeletonRows count={3} />
          </Card>
        }
      >
        {(sessions) => (
          <>
            <Card padding="rows">
              {sessions.map((session) => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </Card>
            <Banner tone="muted" message={t('security.devices.advice')} />
            <Button
              label={t('security.password.title')}
              variant="secondary"
              onPress={() => navigation.navigate('ChangePassword')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
