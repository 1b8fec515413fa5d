import { createFormatters } from './createFormatters';

const metric = createFormatters('metric');
const us = createFormatters('us');

describe('formatQuantity', () => {
  it.each([
    ['temperature', 19.4, '19 °C', '67 °F'],
    ['rain', 2.54, '2.5 mm', '0.1 in'],
    ['windSpeed', 19, '19 km/h', '12 mph'],
    ['area', 3.2, '3.2 ha', '7.91 ac'],
    ['spacing', 2.5, '2.5 m', '8.2 ft'],
    ['shootLength', 10, '10 cm', '3.9 in'],
    ['massDose', 2, '2 kg/ha', '1.78 lb/ac'],
    ['volumeDose', 0.125, '0.125 L/ha', '1.7 fl oz/ac'],
    ['mass', 6.4, '6.4 kg', '14.11 lb'],
    ['volume', 10, '10 L', '2.64 gal'],
    ['distance', 12.34, '12.3 km', '7.7 mi'],
  ] as const)('formats %s in both unit systems', (quantity, value, expectedMetric, expectedUs) => {
    expect(metric.formatQuantity(quantity, value)).toBe(expectedMetric);
    expect(us.formatQuantity(quantity, value)).toBe(expectedUs);
  });

  it('omits the sign of a temperature that rounds to zero', () => {
    expect(metric.formatTemperature(-0.2)).toBe('0 °C');
  });

  it('rounds rain from 10 mm to whole millimetres', () => {
    expect(metric.formatRain(14.2)).toBe('14 mm');
  });

  it('selects the quantity of a dose and of an amount by the dose unit', () => {
    expect(us.formatDose(1, 'L/ha')).toBe('13.7 fl oz/ac');
    expect(metric.formatAmount(6.4, 'kg/ha')).toBe('6.4 kg');
  });
});

describe('number fields', () => {
  it('formats field text without a symbol or digit grouping', () => {
    expect(us.formatFieldText('area', 1000)).toBe('2471.05');
  });

  it('formats a missing value as empty text', () => {
    expect(metric.formatFieldText('area', null)).toBe('');
  });

  it.each([0.3, 3.2, 0.123456, 1000])('returns the stored %d for unchanged text', (areaHa) => {
    expect(us.parseFieldText('area', us.formatFieldText('area', areaHa), areaHa)).toBe(areaHa);
  });

  it('converts edited text to metric', () => {
    expect(us.parseFieldText('spacing', '10', 2.5)).toBeCloseTo(3.048, 9);
  });

  it('returns null for text that is not a number', () => {
    expect(metric.parseFieldText('area', '', 3.2)).toBeNull();
  });
});
