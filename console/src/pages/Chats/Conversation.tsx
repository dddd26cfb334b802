import { Box, Button, Flex, Heading, Text } from '@radix-ui/themes';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { UserCheck } from 'lucide-react';
import { useEffect } from 'react';
import { api, getErrorMessage, isRefusal, type Schemas } from '@/core/api';
import { EmptyState, ErrorCallout, QueryState, SecondaryButton } from '../../components';
import { ConfirmDialog } from '../../forms';
import { useStaff } from '../../session/session';
import { formatAge, getLanguageName } from '../../utils/format';
import { Composer, type DraftProps } from './Composer';
import { CustomerPanel } from './CustomerPanel';
import styles from './chats.module.css';
import { MessageList } from './MessageList';

type Thread = Schemas['ChatThread'];

interface ConversationProps extends DraftProps {
  threadId: string;
  onClaim(): void;
}

export function Conversation({ threadId, onClaim, ...draftProps }: ConversationProps) {
  const staff = useStaff();
  const query = useQuery({
    queryKey: ['support', 'thread', threadId],
    queryFn: () => api.get('/agent/support/threads/{id}', { path: { id: threadId } }),
  });
  const thread = query.data?.thread;
  const isMine = thread?.status === 'open' && thread.agentId === staff.id;
  useReadReceipt(isMine ? thread : undefined);

  // A colleague has taken the chat, so what was loaded before must not stay on screen.
  if (query.error && isRefusal(query.error)) {
    return <EmptyState icon={UserCheck} message={getErrorMessage(query.error)} />;
  }
  return (
    <>
      <section className={styles.conversation} aria-label="Conversation">
        <QueryState query={query}>
          {(chat) => (
            <>
              <Header chat={chat} isMine={isMine} />
              <MessageList thread={chat.thread} />
              {isMine ? (
                <Composer thread={chat.thread} {...draftProps} />
              ) : (
                <ClaimBar chat={chat} onClaim={onClaim} />
              )}
            </>
          )}
        </QueryState>
      </section>
      {thread && <CustomerPanel userId={thread.userId} />}
    </>
  );
}

function useReadReceipt(thread: Thread | undefined): void {
  const { mutate } = useMutation({
    mutationFn: ({ id, lastMessage }: Thread) =>
      api.post('/agent/support/threads/{id}/read', {
        path: { id },
        body: { messageId: lastMessage.id },
      }),
  });
  useEffect(() => {
    if (thread && thread.unreadCount > 0) mutate(thread);
  }, [thread, mutate]);
}

function Header({
  chat: { thread, userEmail },
  isMine,
}: {
  chat: Schemas['AgentChat'];
  isMine: boolean;
}) {
  const path = { id: thread.id };
  return (
    <Flex align="center" gap="2" className={styles.header}>
      <Box flexGrow="1" minWidth="0">
        <Heading as="h2" size="3" truncate title={userEmail}>
          {userEmail}
        </Heading>
        <Text as="div" size="2" color="gray" truncate>
          {getLanguageName(thread.language)} · opened {formatAge(thread.createdAt)}
        </Text>
      </Box>
      {thread.status === 'open' && thread.agentId !== null && (
        <ConfirmDialog
          trigger={<SecondaryButton size="3">Release</SecondaryButton>}
          title="Return this chat to the queue?"
          description={`Any agent who answers in ${getLanguageName(thread.language)} can then take it.`}
          submitLabel="Release"
          onSubmit={() => api.post('/agent/support/threads/{id}/release', { path })}
        />
      )}
      {isMine && (
        <ConfirmDialog
          trigger={<SecondaryButton size="3">Close chat</SecondaryButton>}
          title="Close this chat?"
          description="The customer can still read it. Their next message starts a new chat."
          submitLabel="Close chat"
          onSubmit={() => api.post('/agent/support/threads/{id}/close', { path })}
        />
      )}
    </Flex>
  );
}

function ClaimBar({
  chat: { thread, agentEmail },
  onClaim,
}: {
  chat: Schemas['AgentChat'];
  onClaim(): void;
}) {
  const queryClient = useQueryClient();
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => api.post('/agent/support/threads/{id}/claim', { path: { id: thread.id } }),
    onSuccess: onClaim,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['support'] }),
  });
  if (thread.closedAt || agentEmail) {
    return (
      <Text as="p" size="2" color="gray" align="center">
        {thread.closedAt
          ? `Closed ${formatAge(thread.closedAt)}`
          : `${agentEmail} is answering this chat.`}
      </Text>
    );
  }
  return (
    <>
      <ErrorCallout error={error} />
      <Button size="3" loading={isPending} onClick={() => mutate()}>
        Take this chat
      </Button>
    </>
  );
}
