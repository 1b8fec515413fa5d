import { createSyncFixture } from '../../../test/createSyncFixture';
import { buildFarm } from '../../../test/factories/farm';
import { buildInfectionEvent } from '../../../test/factories/infectionEvent';
import { buildTreatment } from '../../../test/factories/treatment';
import { loadReportRecords } from './loadReportRecords';

async function loadRecords(records, range) {
  const { engine } = await createSyncFixture({ farm: [buildFarm()], ...records });
  return loadReportRecords(engine.database, { farmId: 'farm-1' }, range);
}

test('only the summaries of the months around the range are read', async () => {
  const riskSummary = ['2026-05', '2026-06', '2026-07', '2026-08'].map((month) => ({
    id: month,
    farmId: 'farm-1',
    unitId: 'unit-1',
    month,
    days: [],
  }));

  const { riskSummaries } = await loadRecords({ riskSummary }, { from: '2026-06-20', to: '2026-07-10' });

  expect(Array.from(riskSummaries, ({ month }) => month).sort()).toEqual(['2026-06', '2026-07']);
});

test.each([
  ['in the month before the range', '2026-05-30T22:00:00Z'],
  ['on the last local day of the range, west of Greenwich', '2026-07-01T03:00:00Z'],
])('an event whose wet period starts %s is read', async (_description, startedAt) => {
  const infectionEvent = [buildInfectionEvent({ startedAt })];

  const { infectionEvents } = await loadRecords({ infectionEvent }, { from: '2026-06-01', to: '2026-06-30' });

  expect(infectionEvents).toHaveLength(1);
});

test('a treatment of an earlier season is read for the copper limit', async () => {
  const treatment = [buildTreatment({ appliedAt: '2022-06-01T08:00:00Z' })];

  const { treatments } = await loadRecords({ treatment }, { from: '2026-06-01', to: '2026-06-30' });

  expect(treatments).toHaveLength(1);
});
