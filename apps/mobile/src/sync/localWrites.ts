import type { EntityName, EntityRecords } from '../api/types';
import type { DatabaseReader } from '../storage/LocalDatabase';
import { getRecord } from '../storage/recordQueries';
import { isParentEntity } from '../storage/serverRecords';
import { enqueueMutation, type SyncRecord } from './outbox';
import type { SyncContext } from './SyncContext';

/** A whole record as a screen saves it. The sync assigns `updatedAt`. */
export type RecordInput<Entity extends EntityName> = Omit<EntityRecords[Entity], 'updatedAt'> &
  Pick<SyncRecord, 'id' | 'updatedAt'>;

/** An edit supersedes the version that it replaces even when the device clock is behind. */
function computeUpdatedAt(previous: SyncRecord | null, nowMs: number): string {
  const minimumMs = previous?.updatedAt ? Date.parse(previous.updatedAt) + 1 : nowMs;
  return new Date(Math.max(nowMs, minimumMs)).toISOString();
}

export async function saveRecords(
  { database, ids, getNowMs, notifyChange }: SyncContext,
  entity: EntityName,
  records: readonly SyncRecord[],
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const record of records) {
      const previous = await getRecord(transaction, entity, record.id);
      await enqueueMutation(transaction, {
        mutationId: ids.createId(),
        entity,
        operation: 'upsert',
        record: { ...record, updatedAt: computeUpdatedAt(previous, getNowMs()) },
      });
    }
  });
  await notifyChange([entity, 'outbox']);
}

/** Returns the id of the farm or unit that the user loses by deleting the record, if any. */
async function findCascadeId(
  database: DatabaseReader,
  userId: string,
  entity: EntityName,
  id: string,
): Promise<string | null> {
  if (isParentEntity(entity)) return id;
  if (entity !== 'membership') return null;
  const membership = await getRecord(database, entity, id);
  return membership?.userId === userId ? membership.farmId : null;
}

export async function deleteRecord(
  { userId, database, ids, notifyChange }: SyncContext,
  entity: EntityName,
  id: string,
): Promise<void> {
  const cascadeId = await findCascadeId(database, userId, entity, id);
  await database.runTransaction(async (transaction) => {
    const record = await getRecord(transaction, entity, id);
    if (record === null) return;
    const mutationId = ids.createId();
    await enqueueMutation(transaction, { mutationId, entity, operation: 'delete', record }, cascadeId);
  });
  await notifyChange(cascadeId === null ? [entity, 'outbox'] : ['all']);
}
