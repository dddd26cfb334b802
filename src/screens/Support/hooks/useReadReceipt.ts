import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { type ChatThread, useMarkThreadRead } from '@/core/query/support';
import { useIsForeground } from '@/core/useAppState';

/** Marks `thread` as read up to `messageId` while it is on screen. */
export function useReadReceipt(thread: ChatThread | undefined, messageId: string | undefined) {
  const { mutate: markRead } = useMarkThreadRead();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const id = isFocused && isForeground && thread?.unreadCount ? thread.id : undefined;

  useEffect(() => {
    if (id && messageId) markRead({ id, messageId });
  }, [id, messageId, markRead]);
}
