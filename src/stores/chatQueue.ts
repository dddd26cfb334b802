import AsyncStorage from '@react-native-async-storage/async-storage';
import { v7 as createUuidV7 } from 'uuid';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ErrorText } from '@/core/api';
import type { Photo } from '@/core/device';
import type { Language } from '@/locales';
import { onSessionEnd, useSessionStore } from './session';

interface ChatDraft {
  /** The language of the thread, when the message opens one. */
  language: Language;
  text: string;
  photo?: Photo;
}

export interface QueuedMessage extends ChatDraft {
  /** The server stores one message per `clientId`, so sending it again is safe. */
  clientId: string;
  createdAt: number;
  failedUploadCount: number;
  /** Why delivery was abandoned. The message is skipped until the user retries it. */
  error?: ErrorText;
}

interface ChatQueue {
  ownerId: string | null;
  /** Oldest first. */
  messages: QueuedMessage[];
}

const NO_MESSAGES: QueuedMessage[] = [];

export const useChatQueueStore = create<ChatQueue>()(
  persist((): ChatQueue => ({ ownerId: null, messages: [] }), {
    name: 'chatQueue',
    storage: createJSONStorage(() => AsyncStorage),
    // App awaits `rehydrate()` before its first render.
    skipHydration: true,
  }),
);

/** What the composer holds. It is kept in memory, so leaving the screen loses nothing. */
export const useChatComposerStore = create<Omit<ChatDraft, 'language'>>(() => ({ text: '' }));

export function clearChatComposer(): void {
  useChatComposerStore.setState({ text: '', photo: undefined });
}

onSessionEnd(() => {
  clearChatComposer();
  // After an expired session the same user is likely to sign in again and expect delivery.
  if (useSessionStore.getState().endReason === 'signedOut') {
    useChatQueueStore.setState({ ownerId: null, messages: [] });
  }
});

/** Returns the undelivered messages of `userId`, and never those of another account. */
export function useQueuedMessages(userId: string | undefined): QueuedMessage[] {
  return useChatQueueStore((queue) => (queue.ownerId === userId ? queue.messages : NO_MESSAGES));
}

/** Appends a message. Messages that another account left behind are discarded. */
export function enqueueMessage(userId: string, draft: ChatDraft): void {
  const message = {
    ...draft,
    clientId: createUuidV7(),
    createdAt: Date.now(),
    failedUploadCount: 0,
  };
  useChatQueueStore.setState(({ ownerId, messages }) => ({
    ownerId: userId,
    messages: ownerId === userId ? [...messages, message] : [message],
  }));
}

export function updateQueuedMessage(clientId: string, changes: Partial<QueuedMessage>): void {
  useChatQueueStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientId === clientId ? { ...message, ...changes } : message,
    ),
  }));
}

export function retryQueuedMessage(clientId: string): void {
  updateQueuedMessage(clientId, { error: undefined, failedUploadCount: 0 });
}

export function removeQueuedMessage(clientId: string): void {
  useChatQueueStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientId !== clientId),
  }));
}
