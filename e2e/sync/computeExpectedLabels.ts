import type { Delivery } from './createSyncClient';
import { type EditedEntity, LABEL_FIELDS } from './generateSchedule';

export function getLabel(entity: string, record: any): string {
  return record[LABEL_FIELDS[entity as EditedEntity]];
}

/**
 * The server caps `updatedAt` at its own clock, which was between the request and the response.
 * The extra millisecond covers the server's microsecond precision.
 */
function getEditTimeRange({ mutation, requestedAtMs, respondedAtMs }: Delivery) {
  const updatedAtMs = Date.parse(mutation.record.updatedAt!);
  return { minMs: Math.min(updatedAtMs, requestedAtMs), maxMs: Math.min(updatedAtMs, respondedAtMs + 1) };
}

/**
 * Derives the final state from the accepted mutations alone. Maps the id of each record that must
 * exist to the labels that it may hold: that of its latest edit, or of several edits in a tie.
 */
export function computeExpectedLabels(deliveries: Delivery[]): Map<string, string[]> {
  const accepted = deliveries.filter(
    ({ status, mutation }) => status === 200 && mutation.entity in LABEL_FIELDS,
  );
  // A retry must have no effect, so only the first accepted delivery of a mutation counts.
  const applied = [...Map.groupBy(accepted, ({ mutation }) => mutation.mutationId).values()].map(
    ([first]) => first,
  );
  const deletedIds = new Set(
    applied
      .filter(({ mutation }) => mutation.operation === 'delete')
      .map(({ mutation }) => mutation.record.id),
  );
  const survivingEdits = applied.filter(
    ({ mutation: { record } }) => !deletedIds.has(record.id) && !deletedIds.has(record.unitId ?? ''),
  );

  const expectedLabels = new Map<string, string[]>();
  for (const [id, edits] of Map.groupBy(survivingEdits, ({ mutation }) => mutation.record.id)) {
    const latestMs = Math.max(...edits.map((edit) => getEditTimeRange(edit).minMs));
    const latestEdits = edits.filter((edit) => getEditTimeRange(edit).maxMs >= latestMs);
    expectedLabels.set(
      id,
      latestEdits.map(({ mutation }) => getLabel(mutation.entity, mutation.record)),
    );
  }
  return expectedLabels;
}
