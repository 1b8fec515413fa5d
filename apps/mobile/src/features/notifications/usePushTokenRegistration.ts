import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '../../api/useApiClient';
import type { NotificationPermission } from '../../services/NotificationService';
import { useServices } from '../../services/useServices';
import { useSyncStatus } from '../../sync/useSyncStatus';

const PUSH_TOKENS_PATH = '/push-tokens';
const RETRY_INTERVAL_MS = 60_000;

/**
 * Registers this device's push token while `permission` is granted, and removes it once denied.
 * The server also removes it at sign-out. An attempt that fails, or finds no token, is repeated.
 */
export function usePushTokenRegistration(permission: NotificationPermission | undefined): void {
  const { notifications } = useServices();
  const apiClient = useApiClient();
  const { isOnline } = useSyncStatus();

  async function updateRegistration(): Promise<{ isComplete: boolean }> {
    if (permission === 'denied') {
      await apiClient.delete(PUSH_TOKENS_PATH);
      return { isComplete: true };
    }
    const token = await notifications.getPushToken();
    if (token !== null) await apiClient.post(PUSH_TOKENS_PATH, { token });
    return { isComplete: token !== null };
  }

  useQuery({
    queryKey: ['pushTokenRegistration', permission],
    queryFn: updateRegistration,
    enabled: isOnline && (permission === 'granted' || permission === 'denied'),
    refetchInterval: ({ state }) => (state.data?.isComplete ? false : RETRY_INTERVAL_MS),
    // A permission that is granted again must not find the result of the earlier registration.
    gcTime: 0,
  });
}
