import { useTranslation } from 'react-i18next';
import { Banner, QueryState, Screen, SkeletonRows } from '@/components';
import { useDeletionBlockers } from '@/core/query/deletion';
import { useUser } from '@/core/query/user';
import type { RootScreenProps } from '@/navigation/types';
import { BlockerList } from './components/BlockerList';
import { Consequences } from './components/Consequences';
import { DeleteButton } from './components/DeleteButton';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const blockersQuery = useDeletionBlockers();
  const isFrozen = useUser().data?.status === 'frozen';

  return (
    <Screen
      title={t('deletion.title')}
      className="gap-4"
      onRefresh={blockersQuery.refetch}
      footer={<DeleteButton disabled={isFrozen || !blockersQuery.data?.canDelete} />}
    >
      {isFrozen && (
        <Banner
          message={t('deletion.frozen')}
          action={{ label: t('support.title'), onPress: () => navigation.navigate('Support') }}
        />
      )}
      <QueryState query={blockersQuery} skeleton={<SkeletonRows count={4} />}>
        {(blockers) =>
          blockers.canDelete ? <Consequences /> : <BlockerList blockers={blockers} />
        }
      </QueryState>
    </Screen>
  );
}
