import { getEarliestHarvestDate } from './labelIntervals';

it('takes the harvest date from the interval that ends last', () => {
  const treatments = [
    { appliedAt: '2026-08-01T08:00Z', preHarvestDays: 28 },
    { appliedAt: '2026-08-10T08:00Z', preHarvestDays: 5 },
    { appliedAt: '2026-08-30T08:00Z', preHarvestDays: null },
  ];

  expect(getEarliestHarvestDate(treatments)).toEqual(new Date('2026-08-29T08:00Z'));
});

it('has no harvest date without a recorded interval', () => {
  expect(getEarliestHarvestDate([{ appliedAt: '2026-08-01T08:00Z', preHarvestDays: null }])).toBeNull();
});
