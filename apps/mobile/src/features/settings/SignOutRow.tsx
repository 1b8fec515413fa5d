import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../formatting/text';
import { useSessionManager } from '../../sync/DataContext';
import { usePendingRecordIds } from '../../sync/usePendingRecordIds';
import { useRequestSync } from '../../sync/useRequestSync';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';

export function SignOutRow(): ReactNode {
  const { endSession } = useSessionManager();
  const requestSync = useRequestSync();
  const showError = useErrorSnackbar();
  const pendingCount = usePendingRecordIds().size;
  const hasPendingChanges = pendingCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    if (hasPendingChanges) void requestSync();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow glyph="logout" title="Sign out" onPress={openConfirmation} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive={hasPendingChanges}
        title="Sign out?"
        message={
          hasPendingChanges
            ? `You will lose ${formatCount(pendingCount, 'unsent change')}. To keep your work, stay signed in until this phone has synced.`
            : 'Your farms are removed from this phone and stay in your account. You need a connection to sign in again.'
        }
        confirmLabel={hasPendingChanges ? 'Discard and sign out' : 'Sign out'}
        cancelLabel="Stay signed in"
        onConfirm={() => endSession().catch(showError)}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
