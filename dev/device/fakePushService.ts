import type { PushMessage, PushService } from '@/core/device';
import { createPushService } from '@/core/push/createPushService';

interface FakePushService extends PushService {
  /** Delivers `message` as if the server had sent it. */
  emit(message: PushMessage): void;
}

const serverPush = createPushService();
const listeners = new Set<(message: PushMessage) => void>();

/** Forwards the server's notifications, and emits others on request. */
export const fakePushService: FakePushService = {
  register: serverPush.register,
  onMessage(listener) {
    const unsubscribe = serverPush.onMessage(listener);
    listeners.add(listener);
    return () => {
      unsubscribe();
      listeners.delete(listener);
    };
  },
  emit(message) {
    for (const listener of listeners) listener(message);
  },
};

export function emitSampleAlert(): void {
  fakePushService.emit({
    id: `sample-${Date.now()}`,
    title: 'Bitcoin rose above 51000 USD',
    body: 'This is a sample alert.',
    data: { link: 'asset/BTC' },
  });
}
