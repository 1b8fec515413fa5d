import { formatDiseaseList, getDiseaseLabel } from './diseases';
import { formatCount, formatList, joinDetails } from './text';

it.each([
  [0, '0 units'],
  [1, '1 unit'],
  [1200, '1,200 units'],
])('pluralises a count of %d', (count, expected) => {
  expect(formatCount(count, 'unit')).toBe(expected);
});

it.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('joins the list %j', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

it('omits empty caption parts', () => {
  expect(joinDetails(['Owner', '', null, false, '4 units'])).toBe('Owner · 4 units');
});

it('capitalises only the genus name inside a sentence', () => {
  expect(formatDiseaseList(['downy_mildew', 'botrytis'])).toBe('downy mildew and Botrytis');
});

it('capitalises a disease label', () => {
  expect(getDiseaseLabel('black_rot')).toBe('Black rot');
});
