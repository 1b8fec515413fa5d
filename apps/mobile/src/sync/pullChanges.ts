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

async function fetchPage(
  { apiClient }: SyncContext,
  cursor: string | null,
  timeoutMs: number,
): Promise<ChangePage> {
  const { data } = await apiClient.get<ChangePage>('/sync', {
    params: { since: cursor },
    timeout: timeoutMs,
  });
  return data;
}

/** Reads the change feed from the stored cursor to its end. The next page downloads while one is stored. */
export async function pullChanges(context: SyncContext, timeoutMs: number): Promise<void> {
  const state = await getSyncState(context.database);
  let page = await fetchPage(context, state?.cursor ?? null, timeoutMs);
  while (page.hasMore) {
    const nextPage = fetchPage(context, page.cursor, timeoutMs);
    // Marks a rejection as handled until it is awaited, so that the current page is stored first.
    nextPage.catch(() => undefined);
    await storePage(context, page);
    page = await nextPage;
  }
  await storePage(context, page);
}
