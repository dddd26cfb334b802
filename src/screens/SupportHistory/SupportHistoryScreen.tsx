import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  CountBadge,
  EmptyState,
  IconBadge,
  ListRow,
  loadNextPage,
  NextPageFooter,
  QueryState,
  Screen,
  Text,
} from '@/components';
import { type ChatThread, useChatThreads } from '@/core/query/support';
import { LANGUAGE_NAMES } from '@/locales';
import { useFormatter } from '@/utils';

export function SupportHistoryScreen() {
  const { t } = useTranslation();
  const threads = useChatThreads();

  return (
    <Screen title={t('support.history.title')} scroll={false}>
      <QueryState query={threads}>
        {(items) => (
          <FlatList
            data={items.filter((thread) => thread.status === 'closed')}
            keyExtractor={(thread) => thread.id}
            renderItem={({ item }) => <ThreadRow thread={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={MessageSquare}
                title={t('support.history.empty')}
                className="grow"
              />
            }
            ListFooterComponent={<NextPageFooter pagination={threads} />}
            onEndReached={() => loadNextPage(threads)}
            showsVerticalScrollIndicator={false}
            contentContainerClassName="grow"
          />
        )}
      </QueryState>
    </Screen>
  );
}

function ThreadRow({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconBadge icon={MessageSquare} tone="muted" />}
      title={
        <Text weight="semibold" numberOfLines={1}>
          {thread.lastMessage.text || t('support.image')}
        </Text>
      }
      subtitle={`${format.dateTime(thread.createdAt)} · ${LANGUAGE_NAMES[thread.language]}`}
      trailing={<CountBadge count={thread.unreadCount} />}
      chevron
      onPress={() => navigation.navigate('SupportThread', { threadId: thread.id })}
    />
  );
}
