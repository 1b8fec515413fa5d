import type { Schemas } from '../api/types';
import type { ChangeTopic } from '../storage/ChangeTopic';
import { type Change, isParentEntity, storeChanges } from '../storage/serverRecords';
import { getSyncState, storeCursor, storeLastSyncedAt } from '../storage/syncState';
import { finishFeedReset, hasStaleRecords, requeueLostEdits, startFeedReset } from './feedReset';
import { deleteAcceptedMutations } from './outbox';
import type { SyncContext } from './SyncContext';

type ChangePage = Schemas['ChangePage'];

function getChangeTopic({ entity, deleted }: Change): ChangeTopic {
  return deleted && isParentEntity(entity) ? 'all' : entity;
}

/** Stores the page with its cursor in one transaction, so an interrupted pull resumes after it. */
async function storePage(context: SyncContext, page: ChangePage): Promise<void> {
  const { database, getNowMs, notifyChange } = context;
  const topics = page.changes.map(getChangeTopic);
  await database.runTransaction(async (transaction) => {
    if (page.isReset) await startFeedReset(transaction);
    const isResetInProgress = await hasStaleRecords(transaction);
    if (isResetInProgress) {
      topics.push('all');
      await requeueLostEdits(context, transaction, page.changes);
    }
    await storeChanges(transaction, page.changes);
    await storeCursor(transaction, page.cursor);
    if (page.hasMore) return;
    if (isResetInProgress) await finishFeedReset(context, transaction);
    // Push and pull never overlap, so the feed has now delivered every accepted mutation's result.
    topics.push(...(await deleteAcceptedMutations(transaction)));
    await storeLastSyncedAt(transaction, new Date(getNowMs()).toISOString());
  });
  await notifyChange(topics);
}

/** Reads the change feed from the stored cursor to its end. */
export async function pullChanges(context: SyncContext, timeoutMs: number): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const state = await getSyncState(context.database);
    const { data: page } = await context.apiClient.get<ChangePage>('/sync', {
      params: { since: state?.cursor },
      timeout: timeoutMs,
    });
    await storePage(context, page);
    hasMore = page.hasMore;
  }
}
