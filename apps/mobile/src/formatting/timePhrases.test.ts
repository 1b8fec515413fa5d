import { buildWordingContext } from '../../test/factories/riskSnapshot';
import { formatClockPhrase, formatEndPhrase, formatPeriodPhrase } from './timePhrases';

const context = buildWordingContext('2027-06-09T09:00');

it.each([
  ['2027-06-08T14:00', 'yesterday'],
  ['2027-06-08T23:00', 'last night'],
  ['2027-06-09T03:00', 'last night'],
  ['2027-06-09T11:00', 'this morning'],
  ['2027-06-09T15:00', 'this afternoon'],
  ['2027-06-09T22:00', 'tonight'],
  ['2027-06-10T03:00', 'tonight'],
  ['2027-06-10T08:00', 'tomorrow'],
  ['2027-06-11T22:00', 'on Friday'],
])('words %s as "%s" in the morning', (time, expected) => {
  expect(formatPeriodPhrase(time, context)).toBe(expected);
});

it('distinguishes the running night from the next one after midnight', () => {
  const nightContext = buildWordingContext('2027-06-09T01:00');
  expect(formatPeriodPhrase('2027-06-09T03:00', nightContext)).toBe('tonight');
  expect(formatPeriodPhrase('2027-06-09T22:00', nightContext)).toBe('today');
});

it.each([
  ['2027-06-09T19:00', '19:00', '19:00 today'],
  ['2027-06-10T04:00', '04:00 tomorrow', 'tomorrow'],
  ['2027-06-15T07:00', '07:00 on Tuesday', 'Tue 15 Jun'],
])('words the deadline %s', (time, expectedClockPhrase, expectedEndPhrase) => {
  expect(formatClockPhrase(time, context)).toBe(expectedClockPhrase);
  expect(formatEndPhrase(time, context)).toBe(expectedEndPhrase);
});
