import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { useChatThreads } from '@/core/query/support';
import type { RootScreenProps } from '@/navigation/types';
import { MessageList } from '@/screens/Support/components/MessageList';
import { useFormatter } from '@/utils';

/** An earlier chat, which can only be read. */
export function SupportThreadScreen({ route }: RootScreenProps<'SupportThread'>) {
  const { t } = useTranslation();
  const format = useFormatter();
  const thread = useChatThreads().data?.find(({ id }) => id === route.params.threadId);

  return (
    <Screen
      title={thread ? format.date(thread.createdAt) : t('support.title')}
      scroll={false}
      padded={false}
    >
      <MessageList thread={thread} />
    </Screen>
  );
}
