import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { cursorPaging, flattenPages } from './paging';
import { useRefetch } from './useRefetch';

const ATTACHMENT_CACHE_LIFETIME_MS = 5 * 60 * 1000;

export type ChatThread = Schemas['ChatThread'];
export type ChatMessage = Schemas['ChatMessage'];

export const supportKeys = {
  all: ['support'] as const,
  threads: ['support', 'threads'] as const,
  unread: ['support', 'unread'] as const,
  messages: (threadId: string | undefined) => ['support', 'messages', threadId] as const,
  attachment: (messageId: string) => ['supportAttachments', messageId] as const,
};

/** Newest first. Only the first thread can be open. */
export function useChatThreads() {
  return useInfiniteQuery({
    queryKey: supportKeys.threads,
    queryFn: ({ pageParam, signal }) =>
      api.get('/support/threads', { query: { cursor: pageParam }, signal }),
    ...cursorPaging,
    select: flattenPages,
  });
}

/** Newest first. */
export function useChatMessages(threadId: string | undefined) {
  return useInfiniteQuery({
    queryKey: supportKeys.messages(threadId),
    queryFn: ({ pageParam, signal }) =>
      api.get('/support/threads/{id}/messages', {
        path: { id: `${threadId}` },
        query: { cursor: pageParam },
        signal,
      }),
    enabled: threadId !== undefined,
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useUnreadReplyCount(): number {
  const { data } = useQuery({
    queryKey: supportKeys.unread,
    queryFn: ({ signal }) => api.get('/support/unread', { signal }),
  });
  return data?.unreadCount ?? 0;
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(`${reader.result}`);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Loads an image through the API client, which refreshes the token and caches nothing on disk. */
export function useChatAttachment({ threadId, id: messageId }: ChatMessage) {
  return useQuery({
    queryKey: supportKeys.attachment(messageId),
    async queryFn({ signal }) {
      const image: unknown = await api.get('/support/threads/{id}/attachments/{messageId}', {
        path: { id: threadId, messageId },
        responseType: 'blob',
        signal,
      });
      return readAsDataUrl(image as Blob);
    },
    staleTime: 'static',
    gcTime: ATTACHMENT_CACHE_LIFETIME_MS,
    meta: { persist: false },
  });
}

export function useMarkThreadRead() {
  return useMutation({
    mutationFn: ({ id, messageId }: { id: string; messageId: string }) =>
      api.post('/support/threads/{id}/read', { path: { id }, body: { messageId } }),
    onSuccess: useRefetch(supportKeys.threads, supportKeys.unread),
  });
}

export function useCloseThread() {
  return useMutation({
    mutationFn: (id: string) => api.post('/support/threads/{id}/close', { path: { id } }),
    onSuccess: useRefetch(supportKeys.threads),
  });
}
