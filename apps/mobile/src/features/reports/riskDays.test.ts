import { buildCalendarMonths, computeRiskDays } from './riskDays';

const RANGE = { from: '2026-07-01', to: '2026-07-01' };

function buildSummary(levelsByDisease) {
  const diseases = Object.entries(levelsByDisease).map(([disease, level]) => ({ disease, level }));
  return { days: [{ date: '2026-07-01', diseases }] };
}

test.each([
  ['the highest monitored level', [{ downy_mildew: 'low', powdery_mildew: 'medium' }], 'medium'],
  ['no level of an unmonitored disease', [{ downy_mildew: 'low', botrytis: 'high' }], 'low'],
  ['the highest level of any unit', [{ downy_mildew: 'high' }, { downy_mildew: null }], 'high'],
  ['unknown rather than Low', [{ downy_mildew: 'low' }, { downy_mildew: null }], 'unknown'],
  ['unknown without a summary', [], 'unknown'],
])('a day takes %s', (_name, unitLevels, expectedLevel) => {
  const riskDays = computeRiskDays(unitLevels.map(buildSummary), ['downy_mildew', 'powdery_mildew'], RANGE);

  expect([...riskDays]).toEqual([['2026-07-01', expectedLevel]]);
});

test('calendar weeks start on Monday', () => {
  const [july] = buildCalendarMonths(new Map([['2026-07-01', 'high']]), RANGE);

  expect(july.weeks[0].slice(0, 4)).toEqual([
    null,
    null,
    { dayOfMonth: 1, level: 'high' },
    { dayOfMonth: 2 },
  ]);
});
