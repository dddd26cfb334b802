import { Box, Flex, Text } from '@radix-ui/themes';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { PrivateImage, QueryState, SecondaryButton } from '../../components';
import { format } from '../../utils/format';
import styles from './chats.module.css';

/** Bounds the height of a tall screenshot. */
const MIN_ATTACHMENT_ASPECT_RATIO = 0.75;

export function MessageList({ thread }: { thread: Schemas['ChatThread'] }) {
  const query = useInfiniteQuery({
    queryKey: ['support', 'messages', thread.id],
    queryFn: ({ pageParam }) =>
      api.get('/agent/support/threads/{id}/messages', {
        path: { id: thread.id },
        query: { cursor: pageParam },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items).reverse(),
  });
  return (
    <div className={styles.messages}>
      <Flex direction="column" gap="3" role="log" aria-label="Messages">
        {query.hasNextPage && (
          <SecondaryButton loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
            Show earlier messages
          </SecondaryButton>
        )}
        <QueryState query={query}>
          {(messages) =>
            messages.map((message) => (
              <Message key={message.id} message={message} language={thread.language} />
            ))
          }
        </QueryState>
      </Flex>
    </div>
  );
}

function Message({ message, language }: { message: Schemas['ChatMessage']; language: string }) {
  const aspectRatio = (message.attachmentWidth ?? 1) / (message.attachmentHeight ?? 1);
  return (
    <div className={styles.message} data-sender={message.sender}>
      {message.attachmentUrl && (
        <Box width="220px">
          <PrivateImage
            path={`/agent${message.attachmentUrl}`}
            alt="Attached image"
            aspectRatio={Math.max(aspectRatio, MIN_ATTACHMENT_ASPECT_RATIO)}
          />
        </Box>
      )}
      {message.text && (
        <p className={styles.bubble} lang={language}>
          {message.text}
        </p>
      )}
      <Text size="1" color="gray" mx="1">
        {message.sender === 'agent' ? 'Support' : 'Customer'} ·{' '}
        {format.shortDateTime(message.sentAt)}
      </Text>
    </div>
  );
}
