import { formatNumber, formatPercent, parseDecimal } from './numbers';

describe('parseDecimal', () => {
  it.each([
    ['2.5', 2.5],
    ['2,5', 2.5],
    [' 12 ', 12],
    [',5', 0.5],
    ['3.', 3],
    ['-34,9', -34.9],
    ['−34.9', -34.9],
  ])('parses "%s"', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', '.', 'abc', '1,234.5', '1.2.3', '1e3', '0x10', 'Infinity', '2 ha'])(
    'rejects "%s"',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('formatNumber', () => {
  it('groups thousands and omits trailing zeros', () => {
    expect(formatNumber(12345.5, 2)).toBe('12,345.5');
  });

  it('rounds a percentage to a whole number by default', () => {
    expect(formatPercent(59.6)).toBe('60%');
  });
});
