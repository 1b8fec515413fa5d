import { sanitizeFileName } from './sanitizeFileName';

it.each([
  ['North slope 2027-06-01.pdf', 'North-slope-2027-06-01.pdf'],
  ['Côte Rôtie.csv', 'Côte-Rôtie.csv'],
  ['../A/B: 50%?.png', 'A-B-50.png'],
  ['///.csv', 'RowRose.csv'],
])('converts %s to %s', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

it('truncates a long name and keeps its extension', () => {
  expect(sanitizeFileName(`${'a'.repeat(300)}.pdf`)).toBe(`${'a'.repeat(60)}.pdf`);
});
