import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useNotificationPermission } from './useNotificationPermission';

export function NotificationsOffNotice(): ReactNode {
  const { permission, changePermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      tone="medium"
      glyph="bell-off-outline"
      title="Notifications are off"
      message="You only see a new alert when you open RowRose."
      action={{ label: permission === 'denied' ? 'Open settings' : 'Turn on', onPress: changePermission }}
    />
  );
}
