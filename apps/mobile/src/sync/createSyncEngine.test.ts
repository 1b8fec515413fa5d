import { createSyncFixture } from '../../test/createSyncFixture';
import { buildTreatment } from '../../test/factories/treatment';
import { buildUnit } from '../../test/factories/unit';

test('concurrent requests share one sync', async () => {
  const { engine, server } = await createSyncFixture();

  await Promise.all([engine.requestSync(), engine.requestSync(), engine.requestSync()]);

  expect(server.requests).toHaveLength(1);
});

test('a write during a sync is sent by the sync that it requests', async () => {
  const { engine, server } = await createSyncFixture();
  let nextSync;
  server.setRoute('GET /sync', async (request) => {
    server.setRoute('GET /sync', server.handlePull);
    await engine.saveRecords('unit', [buildUnit({ name: 'Renamed' })]);
    nextSync = engine.requestSync();
    return server.handlePull(request);
  });

  await engine.requestSync();
  await nextSync;

  expect(server.getRecords('unit')).toMatchObject([{ name: 'Renamed' }]);
});

test('an edit made while the previous edit is in flight is kept', async () => {
  const { engine, server, listLocalRecords } = await createSyncFixture();
  await engine.saveRecords('unit', [buildUnit({ name: 'First' })]);
  server.setRoute('POST /sync', async (request) => {
    server.setRoute('POST /sync', () => 'network');
    await engine.saveRecords('unit', [buildUnit({ name: 'Second' })]);
    return server.handlePush(request);
  });

  await engine.requestSync();

  expect(await listLocalRecords('unit')).toMatchObject([{ name: 'Second' }]);
});

test('pulls although the push fails', async () => {
  const { engine, server, listLocalRecords } = await createSyncFixture();
  server.setRoute('POST /sync', () => ({ status: 500 }));
  await engine.saveRecords('treatment', [buildTreatment()]);
  server.putRecords({ unit: [buildUnit({ name: 'Remote' })] });

  await engine.requestSync();

  expect(await listLocalRecords('unit')).toMatchObject([{ name: 'Remote' }]);
});

test('a response that arrives after the engine has stopped is not stored', async () => {
  const { engine, server, connection } = await createSyncFixture();
  server.putRecords({ treatment: [buildTreatment()] });
  server.setRoute('GET /sync', (request) => {
    engine.stopEngine();
    return server.handlePull(request);
  });

  await engine.requestSync();

  expect(await connection.getAllAsync("SELECT id FROM records WHERE entity = 'treatment'", [])).toEqual([]);
});

test('a stopped engine refuses writes', async () => {
  const { engine } = await createSyncFixture();

  engine.stopEngine();

  await expect(engine.saveRecords('unit', [buildUnit()])).rejects.toThrow('The database handle was revoked');
});

test('the time of the last sync survives a restart', async () => {
  const { createEngine } = await createSyncFixture(
    {},
    { getNowMs: () => Date.parse('2026-06-01T10:00:00Z') },
  );

  const restartedEngine = await createEngine();

  expect(restartedEngine.statusStore.getState().lastSyncedAt).toBe('2026-06-01T10:00:00.000Z');
});

test('a successful sync clears the previous error', async () => {
  const { engine, server } = await createSyncFixture();
  server.isReachable = false;
  await engine.requestSync();
  expect(engine.statusStore.getState().lastError).toMatchObject({ kind: 'network' });

  server.isReachable = true;
  await engine.requestSync();

  expect(engine.statusStore.getState().lastError).toBeNull();
});

test('an unexpected error in a post-pull step is reported', async () => {
  const error = new TypeError('hours is not iterable');
  const reportError = jest.fn();

  await createSyncFixture(
    {},
    { postPullSteps: [() => Promise.reject(error)], crashReporter: { reportError } },
  );

  expect(reportError.mock.calls).toEqual([[error]]);
});

test('only the sync after a timeout uses the extended timeout', async () => {
  const { engine, server } = await createSyncFixture();
  server.setRoute('GET /sync', () => 'timeout');
  await engine.requestSync();
  server.setRoute('GET /sync', server.handlePull);

  await engine.requestSync();
  await engine.requestSync();

  expect(server.requests.map(({ timeoutMs }) => timeoutMs)).toEqual([15_000, 60_000, 15_000]);
});
