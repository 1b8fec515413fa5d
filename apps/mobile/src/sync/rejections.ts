import type { EntityName } from '../api/types';
import { isLocalPhotoUri } from '../services/localPhotoUri';
import type { DatabaseReader, Transaction } from '../storage/LocalDatabase';
import { type MutationOperation, OUTBOX_PHOTO_URIS_SQL, OUTBOX_UNIT_NAME_SQL } from './outbox';
import type { SyncContext } from './SyncContext';

/** The only statuses that remove a mutation from the outbox. Every other failure is retried. */
export const REJECTION_STATUSES: readonly number[] = [400, 403, 404, 409];

/** "photo" means that the record was pushed without one of its photos. */
export type RejectionKind = MutationOperation | 'photo';

export interface Rejection {
  entity: EntityName;
  id: string;
  kind: RejectionKind;
  /** The outbox sequence number of the rejected mutation. */
  sequence: number;
  message: string;
  unitName: string | null;
  /** The record as the user entered it, in JSON. */
  data: string;
}

interface RejectionCause {
  mutationId: string;
  message: string;
  /** Defaults to the mutation's operation. */
  kind?: RejectionKind;
}

/** Copies queued mutations to `rejections`, keeping the latest of each record and kind. */
export async function storeRejections(
  transaction: Transaction,
  causes: readonly RejectionCause[],
): Promise<void> {
  await transaction.executeStatement(
    `INSERT OR REPLACE INTO rejections (entity, id, kind, sequence, message, unit_name, data)
     SELECT entity, outbox.id, coalesce(cause.value ->> 'kind', operation), sequence,
            cause.value ->> 'message', ${OUTBOX_UNIT_NAME_SQL}, data
     FROM json_each(?) AS cause JOIN outbox ON mutation_id = cause.value ->> 'mutationId'
     ORDER BY sequence`,
    [JSON.stringify(causes)],
  );
}

/** Lists the rejections that the user has not dismissed, newest first. */
export function listRejections(database: DatabaseReader): Promise<Rejection[]> {
  return database.selectRows<Rejection>(
    `SELECT entity, id, kind, sequence, message, unit_name AS unitName, data
     FROM rejections ORDER BY sequence DESC`,
  );
}

/** Deletes the rejection, and its local photos unless a queued mutation references them. */
export async function dismissRejection(
  { database, photos, notifyChange }: SyncContext,
  { sequence }: Rejection,
): Promise<void> {
  const photoRows = await database.selectRows<{ uri: string }>(
    `SELECT value AS uri FROM rejections, json_each(data, '$.photoUrls')
     WHERE sequence = ? EXCEPT ${OUTBOX_PHOTO_URIS_SQL}`,
    [sequence],
  );
  for (const { uri } of photoRows) {
    if (isLocalPhotoUri(uri)) await photos.deletePhoto(uri);
  }
  await database.runTransaction((transaction) =>
    transaction.executeStatement('DELETE FROM rejections WHERE sequence = ?', [sequence]),
  );
  await notifyChange(['rejections']);
}
