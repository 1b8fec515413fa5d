import { buildIngredientCatalogue } from '../../../../test/factories/ingredientCatalogue';
import { buildTreatment } from '../../../../test/factories/treatment';
import { createFormatters } from '../../../formatting/createFormatters';
import { describeProtection } from './describeProtection';

const NOW = new Date('2026-06-01T09:00Z');

function describeTreatment(overrides, catalogue = buildIngredientCatalogue()) {
  return describeProtection(buildTreatment(overrides), catalogue, createFormatters('metric'), NOW);
}

it('names the end, the rain limit and the amount of product', () => {
  expect(describeTreatment({})).toEqual({
    tone: 'info',
    title: 'Protected until Thu 11 Jun',
    message: 'Or until 20 mm of rain · 6.4 kg of product in all',
  });
});

it.each([
  ['Orange oil', 'Or until 25 mm of rain'],
  ['Copper + metalaxyl', ''],
  ['Copper + sulphur', 'Or until 20 mm of rain · Covers downy and powdery mildew'],
])('describes the limits of %s', (activeIngredient, expectedMessage) => {
  expect(describeTreatment({ activeIngredient, dose: 0 }).message).toBe(expectedMessage);
});

it('promises no protection from an ingredient that does not act on the target', () => {
  expect(describeTreatment({ activeIngredient: 'Sulphur' })).toEqual({
    tone: 'medium',
    title: 'No protection against downy mildew',
    message: 'Sulphur does not act on it, only on powdery mildew.',
    suggestedTarget: 'powdery_mildew',
  });
});

it.each([{ protectionDays: 0 }, { activeIngredient: 'Boron', targetDisease: 'other' }])(
  'promises no protection for %j',
  (overrides) => {
    expect(describeTreatment(overrides).title).toBe('For the record only');
  },
);

it('uses the past tense for an old spray', () => {
  expect(describeTreatment({ appliedAt: '2026-05-01T08:00Z' }).title).toBe('Protection ended by Mon 11 May');
});

it('omits the rain limit before the catalogue has synced', () => {
  expect(describeTreatment({}, null).message).toBe('6.4 kg of product in all');
});
