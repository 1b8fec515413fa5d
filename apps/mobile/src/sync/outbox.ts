import type { EntityName } from '../api/types';
import type { DatabaseReader, Transaction } from '../storage/LocalDatabase';

export type MutationOperation = 'upsert' | 'delete';

/** The fields that the sync reads from a record of any entity. */
export interface SyncRecord {
  id: string;
  unitId?: string | null;
  updatedAt?: string;
  photoUrls?: string[];
}

export interface Mutation {
  mutationId: string;
  entity: EntityName;
  operation: MutationOperation;
  /** For a deletion, the last state of the record, which names it if the deletion is rejected. */
  record: SyncRecord;
}

export async function enqueueMutation(
  transaction: Transaction,
  { mutationId, entity, operation, record }: Mutation,
  cascadeId: string | null = null,
): Promise<void> {
  await transaction.executeStatement(
    `INSERT INTO outbox (mutation_id, operation, entity, id, cascade_id, data)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [mutationId, operation, entity, record.id, cascadeId, JSON.stringify(record)],
  );
}

/**
 * Lists the first `maxCount` mutations that the server has not accepted, oldest first. It omits
 * `deferredIds` and what must not overtake them: other mutations of their records, and those that
 * remove the farm or unit of any version of these records.
 */
export async function listPendingMutations(
  database: DatabaseReader,
  maxCount: number,
  deferredIds: readonly string[],
): Promise<Mutation[]> {
  const rows = await database.selectRows<Omit<Mutation, 'record'> & { data: string }>(
    `WITH deferred_records AS (
       SELECT entity, id FROM outbox WHERE mutation_id IN (SELECT value FROM json_each(?))
     ), versions AS MATERIALIZED (
       SELECT farm_id, unit_id FROM outbox WHERE (entity, id) IN deferred_records
       UNION SELECT farm_id, unit_id FROM server_records WHERE (entity, id) IN deferred_records
     )
     SELECT mutation_id AS mutationId, entity, operation, data FROM outbox
     WHERE NOT is_accepted
       AND (entity, id) NOT IN deferred_records
       AND NOT EXISTS (SELECT 1 FROM versions WHERE cascade_id IN (versions.farm_id, versions.unit_id))
     ORDER BY sequence LIMIT ?`,
    [JSON.stringify(deferredIds), maxCount],
  );
  return rows.map(({ data, ...row }) => ({ ...row, record: JSON.parse(data) as SyncRecord }));
}

export interface PendingRecord {
  entity: EntityName;
  id: string;
  operation: MutationOperation;
  unitName: string | null;
  data: string;
}

/** SQL expression for the name of the unit that a row of `outbox` belongs to. */
export const OUTBOX_UNIT_NAME_SQL = `(
  SELECT records.data ->> 'name' FROM records
  WHERE records.entity = 'unit' AND records.id = outbox.unit_id AND outbox.entity <> 'unit'
)`;

/** SQL query for every photo that a queued mutation references. */
export const OUTBOX_PHOTO_URIS_SQL = "SELECT value FROM outbox, json_each(outbox.data, '$.photoUrls')";

/** Lists the latest pending mutation of each record, newest first. */
export function listPendingRecords(database: DatabaseReader): Promise<PendingRecord[]> {
  return database.selectRows<PendingRecord>(
    `SELECT entity, id, operation, ${OUTBOX_UNIT_NAME_SQL} AS unitName, data FROM outbox
     WHERE sequence IN (SELECT max(sequence) FROM outbox WHERE NOT is_accepted GROUP BY entity, id)
     ORDER BY sequence DESC`,
  );
}

export async function listPendingRecordIds(database: DatabaseReader): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>(
    'SELECT DISTINCT id FROM outbox WHERE NOT is_accepted',
  );
  return rows.map((row) => row.id);
}

/** Marks mutations as accepted and replaces their records with the server's version, if any. */
export async function acceptMutations(
  transaction: Transaction,
  results: readonly { mutationId: string; record: object | null }[],
): Promise<void> {
  await transaction.executeStatement(
    `UPDATE outbox SET is_accepted = 1, data = coalesce(result.value ->> 'record', data)
     FROM json_each(?) AS result WHERE mutation_id = result.value ->> 'mutationId'`,
    [JSON.stringify(results)],
  );
}

/** Deletes the accepted mutations and returns their entities. */
export async function deleteAcceptedMutations(transaction: Transaction): Promise<EntityName[]> {
  const rows = await transaction.selectRows<{ entity: EntityName }>(
    'SELECT DISTINCT entity FROM outbox WHERE is_accepted',
  );
  if (rows.length > 0) await transaction.executeStatement('DELETE FROM outbox WHERE is_accepted');
  return rows.map((row) => row.entity);
}

export async function deleteMutations(
  transaction: Transaction,
  mutationIds: readonly string[],
): Promise<void> {
  await transaction.executeStatement(
    'DELETE FROM outbox WHERE mutation_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(mutationIds)],
  );
}
