import type { EntityName, Schemas } from '../api/types';
import type { Transaction } from './LocalDatabase';

export type Change = Schemas['Change'];

/** Returns whether deleting a record of `entity` also deletes the records that reference it. */
export function isParentEntity(entity: EntityName): boolean {
  return entity === 'farm' || entity === 'unit';
}

/**
 * Stores a page of the change feed with at most three statements. SQLite's limit of 32,766
 * parameters allows 10,922 upserts, ten times the server's page size.
 */
export async function storeChanges(transaction: Transaction, changes: readonly Change[]): Promise<void> {
  const upserts = changes.filter((change) => !change.deleted);
  const tombstones = changes.filter((change) => change.deleted);
  const parentIds = tombstones.filter(({ entity }) => isParentEntity(entity)).map(({ id }) => id);

  if (upserts.length > 0) {
    await transaction.executeStatement(
      `INSERT OR REPLACE INTO server_records (entity, id, data)
       VALUES ${upserts.map(() => '(?, ?, ?)').join(', ')}`,
      upserts.flatMap(({ entity, id, record }) => [entity, id, JSON.stringify(record)]),
    );
  }
  if (tombstones.length > 0) {
    await transaction.executeStatement(
      `DELETE FROM server_records
       WHERE (entity, id) IN (SELECT value ->> 'entity', value ->> 'id' FROM json_each(?))`,
      [JSON.stringify(tombstones)],
    );
  }
  if (parentIds.length > 0) {
    await transaction.executeStatement(
      `WITH parents AS (SELECT value FROM json_each(?))
       DELETE FROM server_records WHERE farm_id IN parents OR unit_id IN parents`,
      [JSON.stringify(parentIds)],
    );
  }
}
