import { Heading } from '@radix-ui/themes';
import { MessagesSquare } from 'lucide-react';
import { useState } from 'react';
import { useSearchParams } from 'react-router';
import { EmptyState, FilterTabs } from '../../components';
import { useIsAdmin } from '../../session/session';
import { useQueueSummary } from '../../shell/waitingWork';
import { addCount } from '../../utils/format';
import { ChatQueue, type QueueName } from './ChatQueue';
import { type Draft, EMPTY_DRAFT } from './Composer';
import { Conversation } from './Conversation';
import styles from './chats.module.css';

export function ChatsPage() {
  const isAdmin = useIsAdmin();
  const threadId = useSearchParams()[0].get('chat');
  const summary = useQueueSummary().data;
  const [queue, setQueue] = useState<QueueName>('waiting');
  // Held here, so that a half-written reply survives a look at another chat.
  const [drafts, setDrafts] = useState<Record<string, Draft>>({});

  const tabs = {
    waiting: addCount('Waiting', summary?.waitingCount),
    mine: addCount('Mine', summary?.unreadCount),
    ...(isAdmin && { others: 'Team' }),
    closed: 'Closed',
  };

  return (
    <div className={styles.layout}>
      <title>Chats · Sterna console</title>
      <section className={styles.queue} aria-label="Queue">
        <Heading size="6" mb="1">
          Chats
        </Heading>
        <FilterTabs label="Queue" options={tabs} value={queue} onChange={setQueue}>
          <ChatQueue queue={queue} selectedThreadId={threadId} />
        </FilterTabs>
      </section>
      {threadId ? (
        <Conversation
          key={threadId}
          threadId={threadId}
          draft={drafts[threadId] ?? EMPTY_DRAFT}
          onDraftChange={(draft) => setDrafts((current) => ({ ...current, [threadId]: draft }))}
          onClaim={() => setQueue('mine')}
        />
      ) : (
        <EmptyState icon={MessagesSquare} message="Choose a chat to read it." />
      )}
    </div>
  );
}
