import { createFakeServer } from '../../../test/createFakeServer';
import { createTestSyncEngine } from '../../../test/createTestSyncEngine';
import { buildRiskSnapshot } from '../../../test/factories/riskSnapshot';
import { buildUnitHour, serveUnitHours } from '../../../test/factories/unitHour';
import { getUnitHours } from '../../storage/weatherHours';
import { syncUnitWeather } from './syncUnitWeather';

const READINGS_ROUTE = 'GET /units/unit-1/readings';
const snapshot = buildRiskSnapshot({ computedAt: '2027-06-09T09:30:00Z' });
const laterSnapshot = { ...snapshot, computedAt: '2027-06-09T09:40:00Z' };

function buildHour(hour: string, rainMm: number, source: 'station' | 'forecast' = 'station') {
  return buildUnitHour({ time: `2027-06-09T${hour}:00:00Z`, rainMm, source });
}

async function createSyncedDevice(snapshots = [snapshot]) {
  const server = createFakeServer();
  const engine = await createTestSyncEngine({
    api: { baseUrl: 'https://api.test', adapter: server.adapter },
    postPullSteps: [syncUnitWeather],
  });
  const hours = [buildHour('07', 1), buildHour('08', 2), buildHour('09', 3), buildHour('11', 4, 'forecast')];
  server.putRecords({ riskSnapshot: snapshots });
  for (const unitSnapshot of snapshots) serveUnitHours(server, unitSnapshot, hours);
  await engine.requestSync();
  const readRain = async (unitId = 'unit-1') =>
    (await getUnitHours(engine.database, unitId, 0, Date.UTC(2030, 0))).hours.map((hour) => hour.rainMm);
  return { server, engine, readRain };
}

test('a sync stores the past hours and the forecast of a unit that was never opened', async () => {
  const { readRain } = await createSyncedDevice();

  expect(await readRain()).toEqual([1, 2, 3, 4]);
});

test('units of one source share one download', async () => {
  const { server, readRain } = await createSyncedDevice([
    snapshot,
    { ...snapshot, id: 'unit-2', unitId: 'unit-2' },
  ]);

  expect(server.requests.filter(({ route }) => route.endsWith('/readings'))).toHaveLength(1);
  expect(await readRain('unit-2')).toEqual([1, 2, 3, 4]);
});

test('an unchanged snapshot downloads nothing', async () => {
  const { server, engine } = await createSyncedDevice();

  await engine.requestSync();

  expect(server.getRequests(READINGS_ROUTE)).toHaveLength(1);
});

test('a new snapshot replaces the hours from the first changed one', async () => {
  const { server, engine, readRain } = await createSyncedDevice();
  server.putRecords({ riskSnapshot: [laterSnapshot] });
  serveUnitHours(server, laterSnapshot, [buildHour('08', 9)], { changedFrom: '2027-06-09T08:00:00Z' });

  await engine.requestSync();

  expect(server.getRequests(READINGS_ROUTE)[1]?.params.since).toBe('cursor-2027-06-09T09:30:00Z');
  expect(await readRain()).toEqual([1, 9]);
});

test('the measured running hour takes precedence over its forecast', async () => {
  const { server, engine, readRain } = await createSyncedDevice();
  server.putRecords({ riskSnapshot: [laterSnapshot] });
  serveUnitHours(server, laterSnapshot, [buildHour('10', 0.2), buildHour('10', 5, 'forecast')]);

  await engine.requestSync();

  expect(await readRain()).toEqual([0.2]);
});

test('expired hours are deleted', async () => {
  const { server, engine, readRain } = await createSyncedDevice();
  server.putRecords({ riskSnapshot: [laterSnapshot] });
  serveUnitHours(server, laterSnapshot, [], {
    historyFrom: '2027-06-09T08:00:00Z',
    changedFrom: '2027-06-09T10:00:00Z',
  });

  await engine.requestSync();

  expect(await readRain()).toEqual([2, 3]);
});

test('a failed download keeps the stored hours and is retried', async () => {
  const { server, engine, readRain } = await createSyncedDevice();
  server.putRecords({ riskSnapshot: [laterSnapshot] });
  server.setRoute(READINGS_ROUTE, () => 'timeout');
  await engine.requestSync();
  expect(await readRain()).toEqual([1, 2, 3, 4]);

  serveUnitHours(server, laterSnapshot, [buildHour('09', 7)]);
  await engine.requestSync();

  expect(await readRain()).toEqual([7]);
});

test('the hours of a relinked unit do not overwrite those of its previous source', async () => {
  const { server, engine, readRain } = await createSyncedDevice();
  server.putRecords({ riskSnapshot: [laterSnapshot] });
  serveUnitHours(server, { ...laterSnapshot, weatherSourceKey: 'other-source' }, [buildHour('09', 7)]);

  await engine.requestSync();

  expect(await readRain()).toEqual([1, 2, 3, 4]);
});

test('deleting the last unit of a source deletes its hours', async () => {
  const { server, engine } = await createSyncedDevice();
  server.deleteRecord('unit', 'unit-1');

  await engine.requestSync();

  expect(await engine.database.selectRows('SELECT * FROM weather_hours')).toHaveLength(0);
});
