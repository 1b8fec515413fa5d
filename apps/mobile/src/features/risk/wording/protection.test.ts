import {
  buildProtectedStatus,
  buildProtectionWindow,
  buildUntreatedStatus,
  buildWordingContext,
} from '../../../../test/factories/riskSnapshot';
import { describeProtection, listProtectionReserves } from './protection';

const context = buildWordingContext();

it('names the limit that will come first', () => {
  const status = buildProtectedStatus({
    window: buildProtectionWindow({ limit: 'rain', endsAt: '2027-06-12T03:00:00Z' }),
  });

  expect(describeProtection(status, context)).toEqual({
    tone: 'info',
    title: 'Protected until Sat 12 Jun',
    message: 'The forecast rain will wash the spray off first.',
  });
});

it.each([
  ['rain', 'Protected, but washed off by 32 mm'],
  ['growth', 'Protected, but outgrown by 3 new leaves'],
  ['area', 'Protected, but on only 60% of the area'],
] as const)('turns amber once the %s limit has passed', (limit, title) => {
  const status = buildProtectedStatus({
    state: 'compromised',
    window: buildProtectionWindow({ limit }),
    rainSinceMm: 32,
    newLeaves: 3.2,
    coveredAreaPct: 60,
  });

  expect(describeProtection(status, context)).toMatchObject({ tone: 'medium', title });
});

it('ends protection by the device clock without a new snapshot', () => {
  expect(describeProtection(buildProtectedStatus(), buildWordingContext('2027-06-15T11:00:00Z'))).toEqual({
    tone: 'unknown',
    title: 'Not protected',
    message: 'The last spray stopped working 2 h ago.',
  });
});

it('names the disease that no treatment acts on', () => {
  expect(describeProtection(buildUntreatedStatus({ disease: 'black_rot' }), context).message).toBe(
    'No treatment logged this season acts on black rot.',
  );
});

it('lists what is left of the days, the rain and the growth', () => {
  expect(listProtectionReserves(buildProtectedStatus(), context)).toEqual([
    { label: 'Time', remainingText: '6 days left', remainingPct: 60 },
    { label: 'Rain', remainingText: '15 mm of 20 mm left', remainingPct: 75 },
    { label: 'Growth', remainingText: '1.5 of 3 new leaves left', remainingPct: 50 },
  ]);
});

it('omits the limits that do not apply to the product', () => {
  const status = buildProtectedStatus({
    rainLimitMm: null,
    rainLeftMm: null,
    newLeafLimit: null,
    newLeavesLeft: null,
  });

  expect(listProtectionReserves(status, context).map(({ label }) => label)).toEqual(['Time']);
});
