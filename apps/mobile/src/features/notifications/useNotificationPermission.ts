import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { NotificationPermission } from '../../services/NotificationService';
import { subscribeToForeground } from '../../services/subscribeToForeground';
import { useServices } from '../../services/useServices';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt while that is possible, and the system settings afterwards. */
  changePermission: () => Promise<void>;
}

/** The permission is read again on each return to the app, because the system settings can change it. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications, linking } = useServices();
  const showError = useErrorSnackbar();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });

  useEffect(() => subscribeToForeground(() => void refetch()), [refetch]);

  async function changePermission(): Promise<void> {
    await (permission === 'undetermined' ? notifications.requestPermission() : linking.openSettings()).catch(
      showError,
    );
    await refetch();
  }

  return { permission, changePermission };
}
