import { useAccountSync } from '@/core/sync/useAccountSync';
import { useChatDelivery } from '@/core/sync/useChatDelivery';
import { useLanguageSync } from '@/core/sync/useLanguageSync';
import { usePriceSync } from '@/core/sync/usePriceSync';
import { useStreamConnection } from '@/core/sync/useStreamConnection';
import { useNotifications } from './useNotifications';

/** Work that runs for the whole of a session, whichever screen is open. */
export function SignedInEffects() {
  useAccountSync();
  useLanguageSync();
  useChatDelivery();
  useNotifications();
  usePriceSync();
  useStreamConnection();
  return null;
}
