import type { EntityName } from '../api/types';
import type { DatabaseReader, Transaction } from '../storage/LocalDatabase';
import type { Change } from '../storage/serverRecords';
import { enqueueMutation, type SyncRecord } from './outbox';
import type { SyncContext } from './SyncContext';

/*
 * A server that was restored from a backup restarts the change feed. The device then holds the only
 * copy of whatever was written after the backup, so it sends the user's own records again.
 */

interface OwnRecord {
  entity: EntityName;
  record: SyncRecord;
}

/** Marks every record as stale until the feed delivers it again. */
export function startFeedReset(transaction: Transaction): Promise<void> {
  return transaction.executeScript(`
    UPDATE server_records SET is_stale = 1;
    UPDATE outbox SET is_accepted = 0;
    DELETE FROM weather_sources;
  `);
}

/** Lists the stale entries, farms and units of `userId` that have no queued mutation, parents first. */
async function listStaleOwnRecords(database: DatabaseReader, userId: string): Promise<OwnRecord[]> {
  const rows = await database.selectRows<{ entity: EntityName; data: string }>(
    `SELECT entity, data FROM server_records AS stored
     WHERE is_stale
       AND ? = iif(
         entity IN ('farm', 'unit'),
         (SELECT data ->> 'ownerId' FROM server_records WHERE entity = 'farm' AND id = stored.farm_id),
         data ->> 'authorId'
       )
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE entity = stored.entity AND id = stored.id)
     ORDER BY entity <> 'farm', entity <> 'unit'`,
    [userId],
  );
  return rows.map(({ entity, data }) => ({ entity, record: JSON.parse(data) as SyncRecord }));
}

/** The server rejects a record that references a photo which it has lost. */
function omitLostPhotos(record: SyncRecord, serverRecord?: SyncRecord): SyncRecord {
  return { ...record, photoUrls: record.photoUrls?.filter((url) => serverRecord?.photoUrls?.includes(url)) };
}

/** Queues the user's records of which `changes` holds an older version. Call it before storing them. */
export async function requeueLostEdits(
  { userId, ids }: SyncContext,
  transaction: Transaction,
  changes: readonly Change[],
): Promise<void> {
  const serverRecords = new Map<string, SyncRecord | null>(
    changes.map(({ entity, id, record }) => [`${entity}:${id}`, record]),
  );
  for (const { entity, record } of await listStaleOwnRecords(transaction, userId)) {
    const serverRecord = serverRecords.get(`${entity}:${record.id}`);
    if (serverRecord && Date.parse(serverRecord.updatedAt ?? '') < Date.parse(record.updatedAt ?? '')) {
      await enqueueUpsert(transaction, ids.createId(), entity, omitLostPhotos(record, serverRecord));
    }
  }
}

/** Queues the user's records that the whole feed did not deliver, and deletes every stale record. */
export async function finishFeedReset({ userId, ids }: SyncContext, transaction: Transaction): Promise<void> {
  for (const { entity, record } of await listStaleOwnRecords(transaction, userId)) {
    await enqueueUpsert(transaction, ids.createId(), entity, omitLostPhotos(record));
  }
  await transaction.executeStatement('DELETE FROM server_records WHERE is_stale');
}

export async function hasStaleRecords(database: DatabaseReader): Promise<boolean> {
  const rows = await database.selectRows('SELECT 1 FROM server_records WHERE is_stale LIMIT 1');
  return rows.length > 0;
}

function enqueueUpsert(
  transaction: Transaction,
  mutationId: string,
  entity: EntityName,
  record: SyncRecord,
): Promise<void> {
  return enqueueMutation(transaction, { mutationId, entity, operation: 'upsert', record });
}
