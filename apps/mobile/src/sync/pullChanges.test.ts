import { waitFor } from '@testing-library/react-native';

import { createSyncFixture } from '../../test/createSyncFixture';
import { buildFarm } from '../../test/factories/farm';
import { buildTreatment } from '../../test/factories/treatment';
import { buildUnit } from '../../test/factories/unit';

function buildTreatments(count: number) {
  return Array.from({ length: count }, (_, index) => buildTreatment({ id: `treatment-${index}` }));
}

test('follows the cursor through every page', async () => {
  const { engine, server, listLocalRecords } = await createSyncFixture();
  server.pageSize = 2;
  server.putRecords({ treatment: buildTreatments(5) });

  await engine.requestSync();

  expect(server.getRequests('GET /sync').map(({ params }) => params.since)).toEqual(['2', '4', '6']);
  expect(await listLocalRecords('treatment')).toHaveLength(5);
});

test('an interrupted pull resumes after the last stored page', async () => {
  const { engine, server, createEngine } = await createSyncFixture();
  server.pageSize = 2;
  server.putRecords({ treatment: buildTreatments(4) });
  server.setRoute('GET /sync', (request) =>
    request.params.since === '4' ? 'network' : server.handlePull(request),
  );
  await engine.requestSync();
  server.setRoute('GET /sync', server.handlePull);

  await (await createEngine()).requestSync();

  expect(server.getRequests('GET /sync').map(({ params }) => params.since)).toEqual(['2', '4', '4']);
});

test('requests the next page before the current one is stored', async () => {
  const { engine, server, connection } = await createSyncFixture();
  server.pageSize = 2;
  server.putRecords({ treatment: buildTreatments(3) });
  const { runAsync } = connection;
  jest.spyOn(connection, 'runAsync').mockImplementationOnce(async (...parameters) => {
    await waitFor(() => expect(server.getRequests('GET /sync')).toHaveLength(2));
    return runAsync(...parameters);
  });

  await engine.requestSync();

  expect(engine.statusStore.getState().lastError).toBeNull();
});

test('a page that could not be stored is pulled again', async () => {
  const crashReporter = { reportError: jest.fn() };
  const { engine, server, connection, listLocalRecords } = await createSyncFixture({}, { crashReporter });
  server.pageSize = 2;
  server.putRecords({ treatment: buildTreatments(5) });
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  await engine.requestSync();

  await engine.requestSync();

  expect(await listLocalRecords('treatment')).toHaveLength(5);
});

test('stores 10,000 entries with two write statements per page', async () => {
  const { engine, server, connection, listLocalRecords } = await createSyncFixture();
  server.putRecords({ treatment: buildTreatments(10_000) });
  const runAsync = jest.spyOn(connection, 'runAsync');

  await engine.requestSync();

  expect(runAsync).toHaveBeenCalledTimes(21);
  expect(await listLocalRecords('treatment')).toHaveLength(10_000);
});

test('stores text and numbers unchanged', async () => {
  const treatment = buildTreatment({ notes: `'); DROP TABLE outbox; -- "18 °C" \\ \n 🍇`, dose: 0.1 + 0.2 });
  const { listLocalRecords } = await createSyncFixture({ treatment: [treatment] });

  expect(await listLocalRecords('treatment')).toEqual([treatment]);
});

test('does not overwrite a record that has a queued mutation', async () => {
  const { engine, server, listLocalRecords } = await createSyncFixture();
  server.setRoute('POST /sync', () => 'timeout');
  await engine.saveRecords('unit', [buildUnit({ name: 'Local' })]);
  server.putRecords({ unit: [buildUnit({ name: 'Remote' })] });

  await engine.requestSync();

  expect(await listLocalRecords('unit')).toMatchObject([{ name: 'Local' }]);
});

test("a unit's tombstone deletes its records", async () => {
  const { engine, server, listLocalRecords } = await createSyncFixture({ treatment: buildTreatments(3) });
  server.deleteRecord('unit', 'unit-1');

  await engine.requestSync();

  expect(await listLocalRecords('unit')).toEqual([]);
  expect(await listLocalRecords('treatment')).toEqual([]);
});

test("a farm's tombstone deletes only that farm's records", async () => {
  const { engine, server, listLocalRecords } = await createSyncFixture({
    farm: [buildFarm(), buildFarm({ id: 'farm-2' })],
    unit: [buildUnit(), buildUnit({ id: 'unit-2', farmId: 'farm-2' })],
  });
  server.deleteRecord('farm', 'farm-1');

  await engine.requestSync();

  expect(await listLocalRecords('unit')).toMatchObject([{ id: 'unit-2' }]);
});
