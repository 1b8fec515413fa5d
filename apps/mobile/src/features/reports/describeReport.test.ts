import { buildFarm } from '../../../test/factories/farm';
import { buildIngredientCatalogue } from '../../../test/factories/ingredientCatalogue';
import { buildScouting } from '../../../test/factories/scouting';
import { buildTreatment } from '../../../test/factories/treatment';
import { buildUnit } from '../../../test/factories/unit';
import { createFormatters } from '../../formatting/createFormatters';
import { buildReport } from './buildReport';
import { describeReport } from './describeReport';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };
const EMPTY_RECORDS = {
  farm: buildFarm(),
  units: [buildUnit()],
  treatments: [],
  scoutings: [],
  infectionEvents: [],
  riskSummaries: [],
  catalogue: buildIngredientCatalogue(),
};

function getSectionRows(title, records, unitSystem = 'metric') {
  const text = describeReport(
    buildReport({ ...EMPTY_RECORDS, ...records }, JUNE),
    createFormatters(unitSystem),
  );
  return [...text.summarySections, ...text.logSections].find((section) => section.title === title).rows;
}

test('the range includes its first and last day and no other', () => {
  const times = [
    '2026-07-01T00:00:00Z',
    '2026-06-30T23:59:00Z',
    '2026-06-01T00:00:00Z',
    '2026-05-31T23:59:00Z',
  ];

  const rows = getSectionRows('Treatments', {
    treatments: times.map((appliedAt) => buildTreatment({ appliedAt })),
  });

  expect(rows.map((row) => row.value)).toEqual(['1 Jun 2026, 00:00', '30 Jun 2026, 23:59']);
});

test('kilograms and litres of one product are never added', () => {
  const treatments = [buildTreatment(), buildTreatment({ areaHa: 1 }), buildTreatment({ doseUnit: 'L/ha' })];

  expect(getSectionRows('Product used', { treatments }).map((row) => row.value)).toEqual(['8.4 kg', '6.4 L']);
});

test('totals follow the US setting', () => {
  const [row] = getSectionRows('Product used', { treatments: [buildTreatment()] }, 'us');

  expect(row.value).toBe('14.11 lb');
});

test('forecast and cancelled infections are not counted', () => {
  const infectionEvents = [
    { stage: 'incubating', outcome: null },
    { stage: 'in_progress', outcome: 'blocked' },
    { stage: 'forecast', outcome: null },
    { stage: 'in_progress', outcome: 'cancelled' },
  ].map((event) => ({ ...event, disease: 'downy_mildew', infectedAt: '2026-06-10T04:00:00Z' }));

  const [row] = getSectionRows('Infections', { infectionEvents });

  expect(row).toEqual({ label: 'Downy mildew', value: '2', detail: '1 blocked by a spray' });
});

test('copper counts the whole season and the seven-year period', () => {
  const treatments = ['2019-06-01', '2020-06-01', '2026-04-20', '2026-06-01'].map((date) =>
    buildTreatment({ appliedAt: `${date}T08:00:00Z`, copperContentPct: 20 }),
  );

  expect(getSectionRows('Copper', { treatments })).toMatchObject([
    { value: '0.8 kg/ha of 4 kg/ha', detail: '1.2 kg/ha in 7 years; the EU limit is 28 kg/ha' },
  ]);
});

test('a copper product without its content is named as left out', () => {
  const [row] = getSectionRows('Copper', { treatments: [buildTreatment()] });

  expect(row.warning).toBe('Leaves out 1 treatment with no copper content recorded.');
});

test('a treatment before the range can set the earliest harvest', () => {
  const treatments = [
    buildTreatment({ appliedAt: '2026-05-20T08:00:00Z', preHarvestDays: 56 }),
    buildTreatment({ preHarvestDays: 21 }),
  ];

  expect(getSectionRows('Earliest harvest', { treatments })[0].value).toBe('Not before 15 Jul 2026');
});

test('the earliest harvest is unknown without a pre-harvest interval', () => {
  expect(getSectionRows('Earliest harvest', { treatments: [buildTreatment()] })[0].value).toBe('Unknown');
});

test('a scouting with symptoms shows its incidence and severity', () => {
  const scoutings = [buildScouting({ date: '2026-06-05', symptoms: true, incidencePct: 5, severityPct: 2 })];

  expect(getSectionRows('Scoutings', { scoutings })[0].detail).toBe(
    'Downy mildew · Incidence 5% · Severity 2%',
  );
});
