import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Banner, loadNextPage, Skeleton, SkeletonGroup, Text } from '@/components';
import { getErrorMessage } from '@/core/api';
import { type ChatMessage, type ChatThread, useChatMessages } from '@/core/query/support';
import { useIsOffline } from '@/stores';
import type { QueuedMessage } from '@/stores/chatQueue';
import { countCalendarDaysAgo, useFormatter } from '@/utils';
import { useReadReceipt } from '../hooks/useReadReceipt';
import { QueuedBubble, StoredBubble } from './MessageBubble';

/** A message that follows the previous one by more than this gets its own time. */
const TIME_LABEL_GAP_MS = 15 * 60 * 1000;

interface MessageListProps {
  thread: ChatThread | undefined;
  queuedMessages?: QueuedMessage[];
  /** Shown under the notice that the thread has ended. */
  closedHint?: string;
}

export function MessageList({ thread, queuedMessages = [], closedHint }: MessageListProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useChatMessages(thread?.id);
  const messages = query.data ?? (thread ? [thread.lastMessage] : []);
  const unsentMessages = queuedMessages.filter(
    ({ clientId }) => !messages.some((message) => message.clientId === clientId),
  );
  useReadReceipt(thread, query.data?.[0]?.id);

  // The list is inverted: its header is at the bottom, and its end is the oldest message.
  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item, index }) => (
        <View>
          <TimeLabel message={item} previousMessage={messages[index + 1]} />
          <StoredBubble message={item} />
        </View>
      )}
      ListHeaderComponent={
        <View>
          {thread?.status === 'closed' && <ClosedNotice hint={closedHint} />}
          {unsentMessages.map((message, index) => (
            <QueuedBubble
              key={message.clientId}
              message={message}
              isLast={index === unsentMessages.length - 1}
            />
          ))}
        </View>
      }
      ListFooterComponent={
        query.error && !isOffline ? (
          <Banner
            tone="down"
            message={getErrorMessage(query.error)}
            action={{
              label: t('support.retry'),
              onPress: query.isFetchNextPageError ? query.fetchNextPage : query.refetch,
            }}
          />
        ) : null
      }
      onEndReached={() => loadNextPage(query)}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="px-gutter pb-3"
    />
  );
}

interface TimeLabelProps {
  message: ChatMessage;
  previousMessage: ChatMessage | undefined;
}

function TimeLabel({ message: { sentAt }, previousMessage }: TimeLabelProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const gapMs = previousMessage && Date.parse(sentAt) - Date.parse(previousMessage.sentAt);
  if (gapMs !== undefined && gapMs < TIME_LABEL_GAP_MS) return null;

  return (
    <Text variant="caption" tone="muted" className="pb-0.5 pt-4 text-center">
      {countCalendarDaysAgo(sentAt) === 0
        ? t('support.today', { time: format.time(sentAt) })
        : format.dateTime(sentAt)}
    </Text>
  );
}

function ClosedNotice({ hint }: { hint: string | undefined }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1 pb-2 pt-5">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="label" weight="semibold" className="shrink text-center">
          {t('support.closed.title')}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      {hint ? (
        <Text variant="label" tone="muted" className="text-center">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function MessageListSkeleton() {
  return (
    <SkeletonGroup className="gap-2.5 px-gutter">
      <Skeleton className="h-14 w-3/4 self-end rounded-[18px]" />
      <Skeleton className="h-20 w-4/5 rounded-[18px]" />
      <Skeleton className="h-10 w-2/5 self-end rounded-[18px]" />
    </SkeletonGroup>
  );
}
