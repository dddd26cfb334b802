import type { SecureStorage } from '@/core/device';
import { onSessionEnd } from '@/stores/session';

const STORAGE_KEY = 'requests.unanswered';

/** After this long, an equal request counts as a new one and not as a retry. */
export const RETRY_WINDOW_MS = 60 * 60_000;

/** A request that may have moved money, because the server's answer has not arrived. */
export interface UnansweredRequest<Variables = unknown> {
  idempotencyKey: string;
  variables: Variables;
  sentAtMs: number;
}

let requestsByIntent = new Map<string, UnansweredRequest>();
let requestStorage: SecureStorage | undefined;

function isRecent({ sentAtMs }: UnansweredRequest): boolean {
  return Date.now() - sentAtMs < RETRY_WINDOW_MS;
}

async function persistRequests(): Promise<void> {
  const entries = [...requestsByIntent].filter(([, request]) => isRecent(request));
  // After a failed write the copy in memory still covers every retry until the app restarts.
  await Promise.allSettled([
    entries.length > 0
      ? requestStorage?.setItem(STORAGE_KEY, JSON.stringify(entries))
      : requestStorage?.removeItem(STORAGE_KEY),
  ]);
}

/** Reads the saved requests from `storage`, which is secure because one may hold a code. */
export async function restoreUnansweredRequests(storage: SecureStorage): Promise<void> {
  requestStorage = storage;
  requestsByIntent = new Map(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]'));
}

export function findUnansweredRequest<Variables>(intent: string) {
  const request = requestsByIntent.get(intent) as UnansweredRequest<Variables> | undefined;
  return request && isRecent(request) ? request : undefined;
}

export function saveUnansweredRequest(intent: string, request: UnansweredRequest): Promise<void> {
  requestsByIntent.set(intent, request);
  return persistRequests();
}

export function removeUnansweredRequest(intent: string): Promise<void> {
  requestsByIntent.delete(intent);
  return persistRequests();
}

onSessionEnd(() => {
  requestsByIntent.clear();
  persistRequests();
});
