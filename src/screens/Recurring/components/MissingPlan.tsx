import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { EmptyState, HeadlineSkeleton, QueryState, Screen } from '@/components';
import type { usePlans } from '@/core/query/recurring';

/** The screen of a plan that is still loading, failed to load, or was deleted. */
export function MissingPlan({ query }: { query: ReturnType<typeof usePlans> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('recurring.planTitle')}>
      <QueryState
        query={query}
        skeleton={<HeadlineSkeleton />}
        errorMessage={t('recurring.loadError')}
      >
        {() => (
          <EmptyState
            icon={Repeat}
            tone="muted"
            title={t('recurring.missing.title')}
            action={{ label: t('recurring.missing.action'), onPress: navigation.goBack }}
            className="grow"
          />
        )}
      </QueryState>
    </Screen>
  );
}
