import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useRecords } from '../../storage/useRecords';
import { usePendingRecordIds } from '../../sync/usePendingRecordIds';
import { useSyncStatus } from '../../sync/useSyncStatus';

/** Risk is computed on the server, so the advice ignores an entry until that entry is sent. */
export function UnsentEntryNotice({ unitId }: { unitId: string }): ReactNode {
  const pendingRecordIds = usePendingRecordIds();
  const { isOnline, lastError } = useSyncStatus();
  const isUnsent = ({ id }: { id: string }): boolean => pendingRecordIds.has(id);
  const treatment = useRecords('treatment', { unitId }).data?.find(isUnsent);
  const scouting = useRecords('scouting', { unitId }).data?.find(isUnsent);
  if (!treatment && !scouting) return null;

  return (
    <Notice
      tone="info"
      sprite={treatment ? 'treatment' : 'scouting'}
      title={treatment ? `${treatment.product} is logged` : 'Your scouting is logged'}
      message={isOnline && !lastError ? 'Updating the advice…' : 'Advice updates when you are back online'}
    />
  );
}
