import { useQuery } from '@tanstack/react-query';
import { api } from '@/core/api';
import { useIsAdmin } from '../session/session';

export function useQueueSummary() {
  return useQuery({
    queryKey: ['support', 'summary'],
    queryFn: () => api.get('/agent/support/summary'),
  });
}

export function useWaitingWork() {
  return useQuery({
    queryKey: ['waitingWork'],
    queryFn: () => api.get('/admin/waiting-work'),
    enabled: useIsAdmin(),
  });
}

/** The number of items that wait for the signed-in member, by page path. */
export function useWaitingCounts(): Record<string, number | undefined> {
  const chats = useQueueSummary().data;
  const work = useWaitingWork().data;
  return {
    '/chats': chats && chats.waitingCount + chats.unreadCount,
    '/identity': work?.identityCount,
    '/transfers': work && work.withdrawalCount + work.suspenseDepositCount,
  };
}
