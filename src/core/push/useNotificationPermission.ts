import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeviceServices } from '@/core/device';

const queryKey = ['notificationPermission'];

/** The status is read again on return from the system settings, like every query. */
export function useNotificationPermission() {
  const { notifications } = useDeviceServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => notifications.getPermission(),
    meta: { persist: false },
  });

  /** Shows the system prompt, unless the user has answered it before. */
  async function requestPermission(): Promise<void> {
    if ((await notifications.getPermission()) !== 'undetermined') return;
    queryClient.setQueryData(queryKey, await notifications.requestPermission());
  }

  return { status, requestPermission };
}
