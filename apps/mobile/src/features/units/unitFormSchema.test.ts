import * as fc from 'fast-check';

import { buildUnit } from '../../../test/factories/unit';
import { createFormatters } from '../../formatting/createFormatters';
import { createUnitFormSchema, getInitialUnitValues, type UnitFormValues } from './unitFormSchema';
import { applyUnitChanges } from './unitRecords';

const METRIC_FORMATTERS = createFormatters('metric');
const US_FORMATTERS = createFormatters('us');
const NOW = new Date('2026-06-20T10:00:00Z');

function parseForm(changes: Partial<UnitFormValues>, formatters = METRIC_FORMATTERS, unit = buildUnit()) {
  return createUnitFormSchema(formatters, unit).safeParse({
    ...getInitialUnitValues(formatters, unit),
    ...changes,
  });
}

describe('createUnitFormSchema', () => {
  it.each([
    ['lat', '-90', -90],
    ['lat', '90', 90],
    ['lat', '0', 0],
    ['lon', '-180', -180],
    ['lon', '180', 180],
    ['areaHa', '0,01', 0.01],
    ['areaHa', '1000', 1000],
    ['rowSpacingM', '0.3', 0.3],
    ['vineSpacingM', '5', 5],
    ['bbchStage', 0, 0],
    ['bbchStage', 97, 97],
    ['soilPh', '', null],
    ['organicMatterPct', '1,8', 1.8],
    ['shootLengthCm', '', 0],
    ['name', ' Top ridge ', 'Top ridge'],
  ])('converts %s %p to %p', (name, input, expectedValue) => {
    expect(parseForm({ [name]: input }).data).toHaveProperty(name, expectedValue);
  });

  it.each([
    ['name', '  ', 'Enter a name'],
    ['lat', '', 'Enter −90 to 90'],
    ['lat', '90.1', 'Enter −90 to 90'],
    ['lon', '-180.1', 'Enter −180 to 180'],
    ['areaHa', '0', 'Enter more than 0, up to 1,000 ha'],
    ['areaHa', '1000.1', 'Enter more than 0, up to 1,000 ha'],
    ['areaHa', '3 ha', 'Enter more than 0, up to 1,000 ha'],
    ['rowSpacingM', '0.29', 'Enter 0.3 m to 5 m'],
    ['vineSpacingM', '5.01', 'Enter 0.3 m to 5 m'],
    ['soilPh', '14.1', 'Enter 0 to 14'],
    ['organicMatterPct', '101', 'Enter 0 to 100'],
    ['shootLengthCm', '-1', 'Enter 0 to 1,000 cm'],
    ['bbchStage', null, 'Choose the stage that the vines are at'],
    ['bbchStage', 98, 'Choose the stage that the vines are at'],
  ])('rejects %s %p', (name, input, message) => {
    expect(parseForm({ [name]: input }).error?.issues).toMatchObject([{ path: [name], message }]);
  });

  it('converts US quantities to metric', () => {
    expect(
      parseForm({ areaHa: '10', rowSpacingM: '8', shootLengthCm: '4' }, US_FORMATTERS).data,
    ).toMatchObject({
      areaHa: expect.closeTo(4.0469, 4),
      rowSpacingM: expect.closeTo(2.4384, 4),
      shootLengthCm: expect.closeTo(10.16, 4),
    });
  });

  it('states limits in US units', () => {
    expect(parseForm({ rowSpacingM: '17' }, US_FORMATTERS).error?.issues).toMatchObject([
      { message: 'Enter 1 ft to 16.4 ft' },
    ]);
  });

  it('returns the stored quantities exactly when a form in US units is saved unchanged', () => {
    const quantitiesArbitrary = fc.record({
      areaHa: fc.double({ min: 0.001, max: 1000, noNaN: true }),
      rowSpacingM: fc.double({ min: 0.3, max: 5, noNaN: true }),
      vineSpacingM: fc.double({ min: 0.3, max: 5, noNaN: true }),
      shootLengthCm: fc.double({ min: 0, max: 1000, noNaN: true }),
    });
    fc.assert(
      fc.property(quantitiesArbitrary, (quantities) => {
        expect(parseForm({}, US_FORMATTERS, buildUnit(quantities)).data).toMatchObject({ ...quantities });
      }),
      { seed: 1 },
    );
  });
});

describe('getInitialUnitValues', () => {
  it('copies the planting layout of a sibling unit, but not its location or stage', () => {
    expect(getInitialUnitValues(METRIC_FORMATTERS, null, buildUnit({ rowSpacingM: 2.2 }))).toMatchObject({
      name: '',
      rowSpacingM: '2.2',
      trainingSystem: 'Guyot',
      lat: '',
      bbchStage: null,
    });
  });

  it('offers round default spacings in US units', () => {
    expect(getInitialUnitValues(US_FORMATTERS, null)).toMatchObject({ rowSpacingM: '8', vineSpacingM: '5' });
  });
});

describe('applyUnitChanges', () => {
  it.each([
    [{ name: 'Renamed', areaHa: 5 }, '2026-06-01T08:00:00Z'],
    [{ bbchStage: 71 }, '2026-06-20T10:00:00.000Z'],
    [{ shootLengthCm: 80 }, '2026-06-20T10:00:00.000Z'],
  ])('after the change %j dates the stage %s', (changes, expectedTime) => {
    expect(applyUnitChanges(buildUnit(), buildUnit(changes), NOW).stageObservedAt).toBe(expectedTime);
  });
});
