import type { ReactNode } from 'react';

import { PermissionPrompt } from './PermissionPrompt';
import { useNotificationPermission } from './useNotificationPermission';
import { useNotificationTaps } from './useNotificationTaps';
import { usePushTokenRegistration } from './usePushTokenRegistration';

/** Mounted once beside the signed-in navigator. The sync engine handles received pushes. */
export function NotificationCoordinator(): ReactNode {
  usePushTokenRegistration(useNotificationPermission().permission);
  useNotificationTaps();
  return <PermissionPrompt />;
}
