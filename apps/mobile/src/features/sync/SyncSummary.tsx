import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/getErrorMessage';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../formatting/text';
import { useNow } from '../../formatting/useNow';
import { useRejections } from '../../sync/useRejections';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { describeLastSync } from './syncWording';

export function SyncSummary(): ReactNode {
  const { isOnline, isSyncing, lastError, lastSyncedAt } = useSyncStatus();
  const rejectionCount = useRejections().data?.length ?? 0;
  const lastSyncText = `${describeLastSync(lastSyncedAt, useNow())}.`;

  if (!isOnline) {
    const message = `${lastSyncText} Your changes stay on this phone and are sent when you are back online.`;
    return <Notice tone="medium" glyph="wifi-off" title="You are offline" message={message} />;
  }
  if (isSyncing) return <Notice tone="info" glyph="sync" title="Syncing" message={lastSyncText} />;
  if (lastError) {
    const message = `${getErrorMessage(lastError)} ${lastSyncText}`;
    return <Notice tone="medium" glyph="cloud-off-outline" title="Cannot sync" message={message} />;
  }
  if (rejectionCount > 0) {
    const title = `Synced, except for ${formatCount(rejectionCount, 'change')}`;
    return <Notice tone="medium" glyph="cloud-alert-outline" title={title} message={lastSyncText} />;
  }
  return <Notice tone="low" glyph="cloud-check-outline" title="Up to date" message={lastSyncText} />;
}
