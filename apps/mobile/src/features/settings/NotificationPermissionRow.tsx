import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { NotificationPermission } from '../../services/NotificationService';
import { useServices } from '../../services/useServices';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';

const PERMISSION_DESCRIPTIONS: Record<NotificationPermission, string> = {
  granted: 'Silent from 22:00 to 06:00 at the farm',
  undetermined: 'Tap to get alerts on this phone',
  denied: 'Tap to allow them in the phone’s settings',
};

export function NotificationPermissionRow(): ReactNode {
  const { notifications, linking } = useServices();
  const showError = useErrorSnackbar();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  if (permission === undefined) return null;
  const isGranted = permission === 'granted';

  async function changePermission(): Promise<void> {
    if (permission !== 'undetermined') return linking.openSettings();
    await notifications.requestPermission();
    await refetch();
  }

  return (
    <ListRow
      sprite="alert"
      title="Notifications"
      subtitle={PERMISSION_DESCRIPTIONS[permission]}
      trailing={<Badge tone={isGranted ? 'low' : 'medium'} label={isGranted ? 'On' : 'Off'} />}
      onPress={() => changePermission().catch(showError)}
    />
  );
}
