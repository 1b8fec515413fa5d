import { createSyncFixture } from '../../test/createSyncFixture';
import { buildTreatment } from '../../test/factories/treatment';
import { buildUnit } from '../../test/factories/unit';

test('sends the mutations in the order of the writes', async () => {
  const { engine, server } = await createSyncFixture();
  await engine.saveRecords('unit', [buildUnit({ id: 'unit-2' })]);
  await engine.saveRecords('treatment', [buildTreatment({ id: 'treatment-1', unitId: 'unit-2' })]);
  await engine.deleteRecord('unit', 'unit-1');

  await engine.requestSync();

  expect(server.getRequests('POST /sync')[0].body.mutations).toMatchObject([
    { entity: 'unit', operation: 'upsert', record: { id: 'unit-2' } },
    { entity: 'treatment', operation: 'upsert', record: { id: 'treatment-1' } },
    { entity: 'unit', operation: 'delete', record: { id: 'unit-1' } },
  ]);
});

test('splits the outbox into batches of 100', async () => {
  const { engine, server, listPendingIds } = await createSyncFixture();
  const treatments = Array.from({ length: 201 }, (_, index) => buildTreatment({ id: `treatment-${index}` }));
  await engine.saveRecords('treatment', treatments);

  await engine.requestSync();

  expect(server.getRequests('POST /sync').map(({ body }) => body.mutations.length)).toEqual([100, 100, 1]);
  expect(await listPendingIds()).toEqual([]);
});

test('repeats the same mutation id after a dropped response', async () => {
  const { engine, server } = await createSyncFixture();
  await engine.saveRecords('treatment', [buildTreatment()]);
  server.setRoute('POST /sync', () => 'timeout');
  await engine.requestSync();
  server.setRoute('POST /sync', server.handlePush);

  await engine.requestSync();

  const [firstRequest, secondRequest] = server.getRequests('POST /sync');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('sends the outbox after a restart', async () => {
  const { engine, server, createEngine } = await createSyncFixture();
  await engine.saveRecords('treatment', [buildTreatment({ id: 'treatment-1' })]);
  engine.stopEngine();

  await (await createEngine()).requestSync();

  expect(server.getRecords('treatment')).toMatchObject([{ id: 'treatment-1' }]);
});

test.each([
  [400, 'Refused.'],
  [403, 'Refused.'],
  [404, 'Its unit or farm was deleted, or you no longer have access to it.'],
  [409, 'Refused.'],
])('status %i restores the record and keeps the typed values', async (status, expectedMessage) => {
  const { engine, server, listLocalRecords, listPendingIds, listLocalRejections } = await createSyncFixture();
  server.rejectMutations(status, 'Refused.');
  await engine.saveRecords('unit', [buildUnit({ name: 'Renamed' })]);

  await engine.requestSync();

  expect(await listLocalRecords('unit')).toMatchObject([{ name: 'North slope' }]);
  expect(await listPendingIds()).toEqual([]);
  expect(await listLocalRejections()).toMatchObject([
    { kind: 'upsert', message: expectedMessage, data: expect.stringContaining('Renamed') },
  ]);
});

test.each([408, 429, 500, 503])('status %i keeps the mutation queued', async (status) => {
  const { engine, server, listPendingIds } = await createSyncFixture();
  server.rejectMutations(status, 'Try later.');
  await engine.saveRecords('unit', [buildUnit({ name: 'Renamed' })]);

  await engine.requestSync();

  expect(await listPendingIds()).toEqual(['unit-1']);
  expect(engine.statusStore.getState().lastError).toMatchObject({ status });
});

test('a mutation that keeps failing does not block the later batches', async () => {
  const { engine, server, listPendingIds } = await createSyncFixture();
  server.rejectMutations(500, 'A server error occurred.', ({ entity }) => entity === 'unit');
  await engine.saveRecords('unit', [buildUnit({ name: 'Renamed' })]);
  const treatments = Array.from({ length: 600 }, (_, index) => buildTreatment({ id: `treatment-${index}` }));
  await engine.saveRecords('treatment', treatments);

  await engine.requestSync();

  expect(await listPendingIds()).toEqual(['unit-1']);
});

test('an error status for the whole request rejects no mutation', async () => {
  const { engine, server, listPendingIds } = await createSyncFixture();
  server.setRoute('POST /sync', () => ({ status: 403, data: '<html>Blocked</html>' }));
  await engine.saveRecords('unit', [buildUnit({ name: 'Renamed' })]);

  await engine.requestSync();

  expect(await listPendingIds()).toEqual(['unit-1']);
});

test('a rejected mutation does not block the later ones', async () => {
  const { engine, server } = await createSyncFixture();
  server.rejectMutations(403, 'Not allowed.', ({ entity }) => entity === 'unit');
  await engine.saveRecords('unit', [buildUnit({ name: 'Renamed' })]);
  await engine.saveRecords('treatment', [buildTreatment({ id: 'treatment-1' })]);

  await engine.requestSync();

  expect(server.getRecords('treatment')).toMatchObject([{ id: 'treatment-1' }]);
});

test('a rejected deletion restores the unit with its treatments', async () => {
  const { engine, server, listLocalRecords } = await createSyncFixture({ treatment: [buildTreatment()] });
  server.rejectMutations(403, 'A technician cannot delete units.');
  await engine.deleteRecord('unit', 'unit-1');

  await engine.requestSync();

  expect(await listLocalRecords('unit')).toHaveLength(1);
  expect(await listLocalRecords('treatment')).toHaveLength(1);
});

test('several rejected edits of one record leave one rejection with the latest values', async () => {
  const { engine, server, listLocalRejections } = await createSyncFixture();
  server.rejectMutations(403, 'Not allowed.');
  await engine.saveRecords('unit', [buildUnit({ name: 'First' })]);
  await engine.saveRecords('unit', [buildUnit({ name: 'Second' })]);

  await engine.requestSync();

  expect(await listLocalRejections()).toMatchObject([{ data: expect.stringContaining('Second') }]);
});

test('a rejection keeps the name of a unit that was deleted meanwhile', async () => {
  const { engine, server, listLocalRejections } = await createSyncFixture();
  await engine.saveRecords('treatment', [buildTreatment()]);
  server.deleteRecord('unit', 'unit-1');
  server.rejectMutations(404, 'Not found.');

  await engine.requestSync();

  expect(await listLocalRejections()).toMatchObject([{ entity: 'treatment', unitName: 'North slope' }]);
});

test('an accepted record stays visible when the following pull fails', async () => {
  const { engine, server, listLocalRecords, listPendingIds } = await createSyncFixture();
  server.setRoute('GET /sync', () => 'network');
  await engine.saveRecords('treatment', [buildTreatment({ id: 'treatment-1' })]);

  await engine.requestSync();

  expect(await listLocalRecords('treatment')).toMatchObject([{ id: 'treatment-1' }]);
  expect(await listPendingIds()).toEqual([]);
});

test('a later edit on another device wins the conflict', async () => {
  const getNowMs = () => Date.parse('2026-06-01T10:00:00Z');
  const { engine, server, listLocalRecords } = await createSyncFixture({}, { getNowMs });
  await engine.saveRecords('unit', [buildUnit({ name: 'Earlier' })]);
  server.putRecords({ unit: [buildUnit({ name: 'Later', updatedAt: '2026-06-01T11:00:00Z' })] });

  await engine.requestSync();

  expect(await listLocalRecords('unit')).toMatchObject([{ name: 'Later' }]);
});
