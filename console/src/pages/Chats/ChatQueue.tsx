import { Badge, Box, Flex, Text } from '@radix-ui/themes';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Link } from 'react-router';
import { api, type Schemas } from '@/core/api';
import { useDebouncedValue } from '@/utils/useDebouncedValue';
import { EmptyState, QueryState, SearchField, SecondaryButton } from '../../components';
import { getLanguageName } from '../../utils/format';
import styles from './chats.module.css';

const EMPTY_MESSAGES = {
  waiting: 'No one is waiting in your languages.',
  mine: 'You have no open chats. Take one from Waiting.',
  others: 'Your colleagues have no open chats.',
  closed: 'No closed chats found.',
};

export type QueueName = keyof typeof EMPTY_MESSAGES;

export function ChatQueue({
  queue,
  selectedThreadId,
}: {
  queue: QueueName;
  selectedThreadId: string | null;
}) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const query = useInfiniteQuery({
    queryKey: ['support', 'queue', queue, search],
    queryFn: ({ pageParam }) =>
      api.get('/agent/support/threads', { query: { queue, search, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });

  return (
    <Flex direction="column" gap="2">
      {queue === 'closed' && (
        <SearchField label="Search by e-mail" value={searchText} onChange={setSearchText} />
      )}
      <QueryState query={query}>
        {(chats) =>
          chats.length === 0 ? (
            <EmptyState message={EMPTY_MESSAGES[queue]} />
          ) : (
            chats.map((chat) => (
              <QueueItem
                key={chat.thread.id}
                chat={chat}
                isSelected={chat.thread.id === selectedThreadId}
              />
            ))
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <SecondaryButton loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
          Show more
        </SecondaryButton>
      )}
    </Flex>
  );
}

function QueueItem({
  chat: { thread, userEmail },
  isSelected,
}: {
  chat: Schemas['AgentChat'];
  isSelected: boolean;
}) {
  const hasUnread = thread.status === 'open' && thread.agentId !== null && thread.unreadCount > 0;
  return (
    <Link to={`?chat=${thread.id}`} className={styles.queueItem} aria-current={isSelected}>
      <Box flexGrow="1" minWidth="0">
        <Text as="div" size="2" weight="bold" truncate>
          {userEmail}
        </Text>
        <Text as="div" size="2" color="gray" truncate lang={thread.language}>
          {thread.lastMessage.text || 'Image'}
        </Text>
      </Box>
      {hasUnread && (
        <Badge variant="solid" radius="full" title="Unread messages">
          {thread.unreadCount}
        </Badge>
      )}
      <Badge color="gray" highContrast title={getLanguageName(thread.language)}>
        {thread.language.toUpperCase()}
      </Badge>
    </Link>
  );
}
