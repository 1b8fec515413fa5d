import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { NotificationPermission } from '../../services/NotificationService';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

const PERMISSION_DESCRIPTIONS: Record<NotificationPermission, string> = {
  granted: 'Silent from 22:00 to 06:00 at the farm',
  undetermined: 'Tap to get alerts on this phone',
  denied: 'Tap to allow them in the phone’s settings',
};

export function NotificationPermissionRow(): ReactNode {
  const { permission, changePermission } = useNotificationPermission();
  if (!permission) return null;
  const isGranted = permission === 'granted';

  return (
    <ListRow
      sprite="alert"
      title="Notifications"
      subtitle={PERMISSION_DESCRIPTIONS[permission]}
      badge={<Badge tone={isGranted ? 'low' : 'medium'} label={isGranted ? 'On' : 'Off'} />}
      onPress={changePermission}
    />
  );
}
