import { useEffect, useState } from 'react';
import { setApiUrl } from '@/core/api/http';
import { restoreUnansweredRequests } from '@/core/api/unansweredRequests';
import type { DeviceServices } from '@/core/device';
import { clearQueryCache } from '@/core/query/persistence';
import { useChatQueueStore } from '@/stores/chatQueue';
import { usePreferences } from '@/stores/preferences';
import { restorePriceCache } from '@/stores/priceCache';
import { getAccessToken, onSessionEnd, restoreSession } from '@/stores/session';

async function restoreState({ secureStorage }: DeviceServices): Promise<void> {
  // An unreadable cache or preference must not keep the app from starting.
  await Promise.allSettled([
    restoreSession(secureStorage),
    restoreUnansweredRequests(secureStorage),
    usePreferences.persist.rehydrate(),
    restorePriceCache(),
    useChatQueueStore.persist.rehydrate(),
  ]);
  if (!getAccessToken()) {
    await clearQueryCache();
  }
}

/** Restores the saved state, and returns true once the first screen can be rendered. */
export function useStartup(services: DeviceServices, apiUrl: string): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    setApiUrl(apiUrl);
    restoreState(services).finally(() => setIsReady(true));
    return onSessionEnd(clearQueryCache);
  }, [services, apiUrl]);

  return isReady;
}
