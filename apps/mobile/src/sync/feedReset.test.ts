import { createFakeServer, type RecordSet } from '../../test/createFakeServer';
import { createSyncFixture } from '../../test/createSyncFixture';
import { buildAlert } from '../../test/factories/alert';
import { buildFarm } from '../../test/factories/farm';
import { buildScouting } from '../../test/factories/scouting';
import { buildTreatment } from '../../test/factories/treatment';
import { buildUnit } from '../../test/factories/unit';

/** The device has pulled `deviceRecords`; the server is then restored to a backup with `backupRecords`. */
async function createRestoreFixture(deviceRecords: RecordSet, backupRecords: RecordSet = {}) {
  const fixture = await createSyncFixture(deviceRecords);
  const restoredServer = createFakeServer();
  restoredServer.pageSize = 1;
  restoredServer.isResetDue = true;
  restoredServer.putRecords({ farm: [buildFarm()], unit: [buildUnit()], ...backupRecords });
  fixture.server.setRoute('GET /sync', restoredServer.handlePull);
  fixture.server.setRoute('POST /sync', restoredServer.handlePush);

  async function pullAndPush() {
    await fixture.engine.requestSync();
    await fixture.engine.requestSync();
  }
  return { ...fixture, restoredServer, pullAndPush };
}

test('sends the own records that the backup lacks, parents first', async () => {
  const { server, pullAndPush } = await createRestoreFixture({
    treatment: [buildTreatment({ farmId: 'farm-2', unitId: 'unit-2' })],
    unit: [buildUnit({ id: 'unit-2', farmId: 'farm-2' })],
    farm: [buildFarm({ id: 'farm-2' })],
  });

  await pullAndPush();

  expect(server.getRequests('POST /sync')[0].body.mutations).toMatchObject([
    { entity: 'farm' },
    { entity: 'unit' },
    { entity: 'treatment' },
  ]);
});

test('sends an own edit that is newer than the backup', async () => {
  const treatment = buildTreatment({ dose: 1 });
  const { restoredServer, pullAndPush } = await createRestoreFixture(
    { treatment: [{ ...treatment, dose: 2, updatedAt: '2026-06-02T09:00:00Z' }] },
    { treatment: [treatment] },
  );

  await pullAndPush();

  expect(restoredServer.getRecords('treatment')).toMatchObject([{ dose: 2 }]);
});

test('sends nothing that the restored server holds or has deleted', async () => {
  const treatments = [buildTreatment({ id: 'kept' }), buildTreatment({ id: 'deleted' })];
  const { server, restoredServer, pullAndPush } = await createRestoreFixture(
    { treatment: treatments },
    { treatment: treatments },
  );
  restoredServer.deleteRecord('treatment', 'deleted');

  await pullAndPush();

  expect(server.getRequests('POST /sync')).toEqual([]);
});

test('sends a lost scouting without its lost photos', async () => {
  const { restoredServer, pullAndPush } = await createRestoreFixture({
    scouting: [buildScouting({ photoUrls: ['/photos/lost'] })],
  });

  await pullAndPush();

  expect(restoredServer.getRecords('scouting')).toMatchObject([{ photoUrls: [] }]);
});

test("drops the alerts and other members' entries that the backup lacks", async () => {
  const { listLocalRecords, pullAndPush } = await createRestoreFixture({
    alert: [buildAlert()],
    treatment: [buildTreatment({ authorId: 'user-2' })],
  });

  await pullAndPush();

  expect([await listLocalRecords('alert'), await listLocalRecords('treatment')]).toEqual([[], []]);
});
