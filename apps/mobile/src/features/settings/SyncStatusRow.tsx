import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../formatting/text';
import { useNow } from '../../formatting/useNow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePendingRecordIds } from '../../sync/usePendingRecordIds';
import { useRejections } from '../../sync/useRejections';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { describeLastSync, describePendingCount, describeRejectionCount } from '../sync/syncWording';

export function SyncStatusRow(): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow();
  const { lastSyncedAt } = useSyncStatus();
  const pendingCount = usePendingRecordIds().size;
  const rejectionCount = useRejections().data?.length ?? 0;

  return (
    <ListRow
      glyph="sync"
      title="Sync status"
      subtitle={joinDetails([
        describeRejectionCount(rejectionCount),
        describePendingCount(pendingCount),
        describeLastSync(lastSyncedAt, now),
      ])}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
