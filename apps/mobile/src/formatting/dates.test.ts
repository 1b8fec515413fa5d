import { createDateFormatters, formatAge, formatDuration, formatIsoDate } from './dates';

const metric = createDateFormatters('metric');
const us = createDateFormatters('us');
const NOW = new Date('2027-06-09T09:00');

it('uses a 24-hour clock in the metric system and a 12-hour clock in the US system', () => {
  expect(metric.formatDateTime('2027-06-15T19:00')).toBe('15 Jun 2027, 19:00');
  expect(us.formatDateTime('2027-06-15T19:00')).toBe('Jun 15, 2027, 7:00\u00a0PM');
});

it('reads an ISO date as a local day', () => {
  expect(metric.formatDateTime('2027-06-15')).toBe('15 Jun 2027, 00:00');
});

it('writes the local day as an ISO date', () => {
  expect(formatIsoDate(new Date('2027-06-15T23:30'))).toBe('2027-06-15');
});

it.each([
  ['2027-06-09T23:59', 'Today', 'today'],
  ['2027-06-10T00:00', 'Tomorrow', 'tomorrow'],
  ['2027-06-08T12:00', 'Yesterday', 'yesterday'],
  ['2027-06-15T12:00', 'Tue 15 Jun', 'on Tuesday'],
  ['2027-06-16T12:00', 'Wed 16 Jun', 'on Wed 16 Jun'],
  ['2026-06-16T12:00', 'Tue 16 Jun 2026', 'on Tue 16 Jun 2026'],
])('names the day of %s', (time, expectedLabel, expectedPhrase) => {
  expect(metric.formatDay(time, NOW)).toBe(expectedLabel);
  expect(metric.formatDayPhrase(time, NOW)).toBe(expectedPhrase);
});

it.each([
  ['2027-06-11', '2027-06-11', '11 Jun', 'Jun 11'],
  ['2027-06-11', '2027-06-12', '11–12 Jun', 'Jun 11–12'],
  ['2027-05-30', '2027-06-02', '30 May – 2 Jun', 'May 30 – Jun 2'],
])('formats the range %s to %s', (start, end, expectedMetric, expectedUs) => {
  expect(metric.formatDateRange(start, end)).toBe(expectedMetric);
  expect(us.formatDateRange(start, end)).toBe(expectedUs);
});

it.each([
  ['2027-06-09T09:05', 'just now'],
  ['2027-06-09T08:56', '4 min ago'],
  ['2027-06-09T06:30', '2 h ago'],
  ['2027-06-04T08:00', '5 days ago'],
])('formats the age of %s', (time, expected) => {
  expect(formatAge(time, NOW)).toBe(expected);
});

it.each([
  [0, '0 h'],
  [0.5, '30 min'],
  [3.5, '3.5 h'],
  [11.4, '11 h'],
  [70, '3 days'],
])('formats a duration of %d hours', (hours, expected) => {
  expect(formatDuration(hours)).toBe(expected);
});
