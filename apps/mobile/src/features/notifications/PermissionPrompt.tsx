import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useRecords } from '../../storage/useRecords';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { useNotificationPermission } from './useNotificationPermission';

/** Explains notifications when the device gets its first unit: by a sign-in, a saved unit or a joined farm. */
export function PermissionPrompt(): ReactNode {
  const { permission, changePermission } = useNotificationPermission();
  const { lastSyncedAt } = useSyncStatus();
  const unitCount = useRecords('unit').data?.length;
  const [hadNoUnit, setHadNoUnit] = useState(lastSyncedAt === null);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!hadNoUnit && unitCount === 0) setHadNoUnit(true);

  return (
    <ConfirmDialog
      isVisible={hadNoUnit && Boolean(unitCount) && permission === 'undetermined' && !isDismissed}
      title="Get warned before the rain"
      message="A preventive spray only works before an infection. RowRose can tell you when one is coming, and stays silent at night."
      confirmLabel="Turn on notifications"
      cancelLabel="Not now"
      onConfirm={async () => {
        await changePermission();
        setIsDismissed(true);
      }}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
