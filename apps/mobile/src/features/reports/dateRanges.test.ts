import { createDateRange, getPresetRange } from './dateRanges';

const NOW = new Date('2027-02-10T12:00:00Z');

test.each([
  ['thisSeason', 44, { from: '2027-01-01', to: '2027-02-10' }],
  ['thisSeason', -41, { from: '2026-07-01', to: '2027-02-10' }],
  ['lastSeason', 44, { from: '2026-01-01', to: '2026-12-31' }],
  ['lastSeason', -41, { from: '2025-07-01', to: '2026-06-30' }],
  ['last7Days', 44, { from: '2027-02-04', to: '2027-02-10' }],
] as const)('%s at latitude %d is %j', (preset, latitude, expectedRange) => {
  expect(getPresetRange(preset, NOW, latitude)).toEqual(expectedRange);
});

test('dates that are picked in reverse order are swapped', () => {
  expect(createDateRange(NOW, new Date('2027-01-05'))).toEqual({ from: '2027-01-05', to: '2027-02-10' });
});
