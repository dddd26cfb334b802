import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, EmptyState, QueryState, Screen, SkeletonRows } from '@/components';
import { useApiKeys } from '@/core/query/apiKeys';
import { useIsOffline } from '@/stores';
import { ApiKeyRow } from './components/ApiKeyRow';
import { CreateKeySheet } from './components/CreateKeySheet';
import { NewKeySecret } from './components/NewKeySecret';

export function ApiKeysScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const keysQuery = useApiKeys();
  const [isCreating, setIsCreating] = useState(false);
  const [newSecret, setNewSecret] = useState<string | null>(null);

  if (newSecret) {
    return <NewKeySecret secret={newSecret} onDone={() => setNewSecret(null)} />;
  }

  return (
    <Screen
      title={t('apiKeys.title')}
      className="gap-4"
      onRefresh={keysQuery.refetch}
      footer={
        <Button
          label={t('apiKeys.create')}
          icon={Plus}
          disabled={isOffline}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <QueryState
        query={keysQuery}
        skeleton={
          <Card padding="rows">
            <SkeletonRows count={2} />
          </Card>
        }
        empty={
          <EmptyState
            icon={KeyRound}
            title={t('apiKeys.empty.title')}
            message={t('apiKeys.empty.message')}
            className="grow"
          />
        }
      >
        {(apiKeys) => (
          <>
            <Card padding="rows">
              {apiKeys.map((apiKey) => (
                <ApiKeyRow key={apiKey.id} apiKey={apiKey} />
              ))}
            </Card>
            <Banner tone="muted" icon={Lock} message={t('apiKeys.note')} />
          </>
        )}
      </QueryState>
      <CreateKeySheet
        visible={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={setNewSecret}
      />
    </Screen>
  );
}
