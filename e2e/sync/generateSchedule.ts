import * as fc from 'fast-check';

import { FAULT_KINDS } from './createSyncClient';

const STEP_COUNT = 50;
const HOUR_MS = 3_600_000;

/** The field of each edited entity that holds the unique label of its latest edit. */
export const LABEL_FIELDS = { unit: 'name', treatment: 'notes', scouting: 'notes' } as const;
export type EditedEntity = keyof typeof LABEL_FIELDS;

function pickWeighted<Value extends string>(weights: Record<Value, number>) {
  const entries = Object.entries(weights) as [Value, number][];
  return fc.oneof(...entries.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));
}

const stepArbitrary = fc.record({
  action: pickWeighted({
    create: 10,
    edit: 14,
    editDuringSync: 2,
    delete: 4,
    sync: 5,
    syncWithFault: 10,
    syncAllConcurrently: 2,
    removeAndInviteMember: 1,
  }),
  clientIndex: fc.nat(2),
  entity: pickWeighted<EditedEntity>({ unit: 1, treatment: 3, scouting: 2 }),
  /** Selects a record from those on the client, modulo their count. */
  recordIndex: fc.nat(1000),
  fault: fc.record({
    kind: fc.constantFrom(...FAULT_KINDS),
    skipCount: fc.nat(1),
    isPersistent: fc.boolean(),
  }),
});

const scheduleArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(0, -48 * HOUR_MS, -200, 200, HOUR_MS, 9000 * HOUR_MS), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
});

export async function generateSchedule(seed: number) {
  const [schedule] = await fc.sample(scheduleArbitrary, { seed, numRuns: 1, unbiased: true });
  return schedule;
}

export type Step = Awaited<ReturnType<typeof generateSchedule>>['steps'][number];
