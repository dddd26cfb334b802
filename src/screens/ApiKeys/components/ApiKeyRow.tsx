import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet, DetailRow, IconBadge, ListRow } from '@/components';
import { getErrorMessage, type Schemas } from '@/core/api';
import { useRevokeApiKey } from '@/core/query/apiKeys';
import { useFormatter } from '@/utils';

function getAccessLevel(scopes: Schemas['ApiKeyScope'][]) {
  if (!scopes.includes('trade')) return 'read';
  return scopes.includes('read') ? 'readAndTrade' : 'trade';
}

export function ApiKeyRow({ apiKey }: { apiKey: Schemas['ApiKey'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const revokeKey = useRevokeApiKey();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconBadge icon={KeyRound} />}
        title={apiKey.name}
        subtitle={t(`apiKeys.access.${getAccessLevel(apiKey.scopes)}`)}
        chevron
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        visible={isOpen}
        title={apiKey.name}
        message={t('apiKeys.revokeMessage')}
        confirmLabel={t('apiKeys.revoke')}
        destructive
        loading={revokeKey.isPending}
        error={revokeKey.error ? getErrorMessage(revokeKey.error) : undefined}
        onConfirm={() => revokeKey.mutate(apiKey.id)}
        onClose={() => {
          revokeKey.reset();
          setIsOpen(false);
        }}
      >
        <View>
          <DetailRow label={t('apiKeys.key')} value={`${apiKey.prefix}…`} />
          <DetailRow label={t('apiKeys.createdAt')} value={format.dateTime(apiKey.createdAt)} />
        </View>
      </ConfirmSheet>
    </>
  );
}
