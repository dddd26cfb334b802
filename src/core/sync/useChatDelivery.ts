import { useQueryClient } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { api, getErrorMessage, isRefusal, stream, useStreamMessage } from '@/core/api';
import { type Photo, useDeviceServices } from '@/core/device';
import { supportKeys } from '@/core/query/support';
import { useUser } from '@/core/query/user';
import { useIsOffline } from '@/stores';
import {
  type QueuedMessage,
  removeQueuedMessage,
  updateQueuedMessage,
  useQueuedMessages,
} from '@/stores/chatQueue';

const RESEND_INTERVAL_MS = 5000;
const UPLOAD_TIMEOUT_MS = 60_000;
/** A deleted image file fails like a lost connection, so uploads need a limit. */
const MAX_UPLOAD_ATTEMPTS = 3;
const TRANSIENT_ERROR_CODES = ['unauthorized', 'rate_limited', 'internal_error'];

/** Sends `message` now, after each reconnection and periodically, until the result is called. */
function startSending({ clientId, language, text }: QueuedMessage): () => void {
  const sendMessage = () => stream.send({ type: 'send', clientId, language, text });
  sendMessage();
  const timer = setInterval(sendMessage, RESEND_INTERVAL_MS);
  const removeListener = stream.onMessage('authenticated', sendMessage);
  return () => {
    clearInterval(timer);
    removeListener();
  };
}

/** Delivers queued chat messages in order: each is sent after the previous one is acknowledged. */
export function useChatDelivery(): void {
  const queryClient = useQueryClient();
  const { uploads } = useDeviceServices();
  const isOffline = useIsOffline();
  const nextMessage = useQueuedMessages(useUser().data?.id).find((message) => !message.error);

  const refreshChat = () => queryClient.invalidateQueries({ queryKey: supportKeys.all });

  async function acknowledgeMessage(clientId: string): Promise<void> {
    // The queued copy stays on screen until the stored message has replaced it.
    await refreshChat();
    removeQueuedMessage(clientId);
  }

  const uploadMessage = useEffectEvent(async (message: QueuedMessage, photo: Photo) => {
    const body = new FormData();
    body.append('clientId', message.clientId);
    body.append('language', message.language);
    body.append('text', message.text);
    try {
      uploads.appendPhoto(body, 'image', photo);
      await api.post('/support/messages', { body, timeoutMs: UPLOAD_TIMEOUT_MS });
      await acknowledgeMessage(message.clientId);
    } catch (error) {
      const failedUploadCount = message.failedUploadCount + 1;
      const isFinal = isRefusal(error) || failedUploadCount >= MAX_UPLOAD_ATTEMPTS;
      updateQueuedMessage(message.clientId, {
        failedUploadCount,
        error: isFinal
          ? { message: getErrorMessage(error), language: i18next.language }
          : undefined,
      });
    }
  });

  useEffect(() => {
    if (!nextMessage || isOffline) return;
    if (!nextMessage.photo) return startSending(nextMessage);
    uploadMessage(nextMessage, nextMessage.photo);
  }, [nextMessage, isOffline]);

  useStreamMessage('message', ({ message }) =>
    message.sender === 'user' ? acknowledgeMessage(message.clientId) : refreshChat(),
  );
  useStreamMessage('thread_closed', refreshChat);
  useStreamMessage('send_failed', ({ clientId, error }) => {
    if (!TRANSIENT_ERROR_CODES.includes(error.code)) {
      updateQueuedMessage(clientId, {
        error: { message: error.message, language: stream.language },
      });
    }
  });
}
