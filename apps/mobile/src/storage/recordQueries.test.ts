import { createSyncFixture } from '../../test/createSyncFixture';
import { buildTreatment } from '../../test/factories/treatment';
import { getRecord, listRecords } from './recordQueries';

const treatment = [
  buildTreatment({ id: 'may', appliedAt: '2026-05-01T08:00:00Z' }),
  buildTreatment({ id: 'july', appliedAt: '2026-07-01T08:00:00Z', unitId: 'unit-2' }),
  buildTreatment({ id: 'april', appliedAt: '2026-04-01T08:00:00Z', unitId: 'unit-3', farmId: 'farm-2' }),
];

test.each([
  [{}, ['july', 'june', 'may', 'april']],
  [{ farmId: 'farm-1' }, ['july', 'june', 'may']],
  [{ unitId: 'unit-1' }, ['june', 'may']],
])('lists the synced and unsent records that match %j, newest first', async (filter, expectedIds) => {
  const { engine } = await createSyncFixture({ treatment });
  await engine.saveRecords('treatment', [
    buildTreatment({ id: 'june', appliedAt: '2026-06-01T08:00:00.000Z' }),
  ]);

  const records = await listRecords(engine.database, 'treatment', filter);

  expect(records.map(({ id }) => id)).toEqual(expectedIds);
});

test('an unknown id resolves to null', async () => {
  const { engine } = await createSyncFixture();

  expect(await getRecord(engine.database, 'unit', 'unknown')).toBeNull();
});
