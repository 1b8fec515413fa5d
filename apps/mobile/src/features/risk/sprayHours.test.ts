import { buildSprayAdvice, COMPUTED_AT } from '../../../test/factories/riskSnapshot';
import { listSprayHours, mergeSprayHours } from './sprayHours';

const listPeriods = (now: string) =>
  mergeSprayHours(listSprayHours(buildSprayAdvice(), new Date(now))).map(
    ({ start, end, status }) => `${start.getHours()}-${end.getHours()} ${status}`,
  );

it('separates the best window from earlier good hours and from those past the deadline', () => {
  expect(listPeriods(COMPUTED_AT)).toEqual([
    '9-11 good',
    '11-16 windy',
    '16-19 best',
    '19-22 dark',
    '22-7 rain',
    '7-9 late',
  ]);
});

it('starts at the running hour when the snapshot is older', () => {
  expect(listPeriods('2027-06-09T13:30:00Z')[0]).toBe('13-16 windy');
});
