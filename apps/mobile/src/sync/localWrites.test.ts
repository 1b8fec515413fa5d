import { createSyncFixture } from '../../test/createSyncFixture';
import { buildMembership } from '../../test/factories/membership';
import { buildTreatment } from '../../test/factories/treatment';
import { buildUnit } from '../../test/factories/unit';

const getNowMs = () => Date.parse('2026-06-01T10:00:00Z');

test('a saved record is readable at once, with the device time as updatedAt', async () => {
  const { engine, listLocalRecords } = await createSyncFixture({}, { getNowMs });

  await engine.saveRecords('unit', [buildUnit({ name: 'Renamed' })]);

  expect(await listLocalRecords('unit')).toMatchObject([
    { name: 'Renamed', updatedAt: '2026-06-01T10:00:00.000Z' },
  ]);
});

test('an edit is later than the edited version although the device clock is behind', async () => {
  const unit = buildUnit({ updatedAt: '2026-06-03T08:00:00.123456Z' });
  const { engine, listLocalRecords } = await createSyncFixture({ unit: [unit] }, { getNowMs });

  await engine.saveRecords('unit', [{ ...unit, name: 'Renamed' }]);

  expect(await listLocalRecords('unit')).toMatchObject([{ updatedAt: '2026-06-03T08:00:00.124Z' }]);
});

test('a failure saves none of the records of one call', async () => {
  const ids = { createId: () => 'duplicate-mutation-id' };
  const { engine, listLocalRecords } = await createSyncFixture({}, { ids });
  const treatments = [buildTreatment({ id: 'treatment-1' }), buildTreatment({ id: 'treatment-2' })];

  await expect(engine.saveRecords('treatment', treatments)).rejects.toThrow('UNIQUE');

  expect(await listLocalRecords('treatment')).toEqual([]);
});

test('deleting a unit hides its synced and unsent treatments and no others', async () => {
  const { engine, listLocalRecords } = await createSyncFixture({
    treatment: [buildTreatment({ id: 'synced' }), buildTreatment({ id: 'other', unitId: 'unit-2' })],
  });
  await engine.saveRecords('treatment', [buildTreatment({ id: 'unsent' })]);

  await engine.deleteRecord('unit', 'unit-1');

  expect(await listLocalRecords('treatment')).toMatchObject([{ id: 'other' }]);
});

test("deleting the user's own membership hides the farm", async () => {
  const { engine, listLocalRecords } = await createSyncFixture({ membership: [buildMembership()] });

  await engine.deleteRecord('membership', 'membership-1');

  expect(await listLocalRecords('farm')).toEqual([]);
  expect(await listLocalRecords('unit')).toEqual([]);
});

test("deleting another user's membership keeps the farm", async () => {
  const membership = buildMembership({ userId: 'user-2' });
  const { engine, listLocalRecords } = await createSyncFixture({ membership: [membership] });

  await engine.deleteRecord('membership', 'membership-1');

  expect(await listLocalRecords('farm')).toHaveLength(1);
});

test('deleting a record twice queues one mutation', async () => {
  const { engine, server } = await createSyncFixture();

  await Promise.all([engine.deleteRecord('unit', 'unit-1'), engine.deleteRecord('unit', 'unit-1')]);
  await engine.requestSync();

  expect(server.getRequests('POST /sync')[0].body.mutations).toHaveLength(1);
});
