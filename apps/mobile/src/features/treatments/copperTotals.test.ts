import { buildIngredientCatalogue } from '../../../test/factories/ingredientCatalogue';
import { buildTreatment } from '../../../test/factories/treatment';
import { computeCopperKgHa, computeSeasonCopperKgHa, isCopperContentMissing } from './copperTotals';

function buildCopperSprays(...isoDates) {
  return isoDates.map((isoDate) =>
    buildTreatment({ appliedAt: `${isoDate}T12:00Z`, dose: 5, copperContentPct: 20 }),
  );
}

it('counts copper metal rather than product', () => {
  expect(computeCopperKgHa([buildTreatment({ dose: 3, copperContentPct: 20 })], 3.2)).toBe(0.6);
});

it('averages a partial pass over the whole unit', () => {
  expect(computeCopperKgHa([buildTreatment({ dose: 3, copperContentPct: 20, areaHa: 1.6 })], 3.2)).toBe(0.3);
});

it.each([
  [44, 1],
  [-41, 3],
])('starts the season at latitude %d by its hemisphere', (lat, expectedKgHa) => {
  const treatments = buildCopperSprays('2025-06-30', '2025-07-01', '2025-12-31', '2026-01-01');

  expect(computeSeasonCopperKgHa(treatments, { lat, areaHa: 3.2 }, '2026-02-01T12:00Z')).toBe(expectedKgHa);
});

it('limits a period of seven seasons on both sides', () => {
  const treatments = buildCopperSprays('2019-06-01', '2020-06-01', '2026-06-01', '2027-06-01');

  expect(computeSeasonCopperKgHa(treatments, { lat: 44, areaHa: 3.2 }, '2026-02-01T12:00Z', 7)).toBe(2);
});

it.each([
  ['Copper hydroxide', null, true],
  ['Copper hydroxide', 20, false],
  ['Sulphur', null, false],
])('reports whether %s with content %s is uncounted', (activeIngredient, copperContentPct, expected) => {
  expect(isCopperContentMissing(buildIngredientCatalogue(), { activeIngredient, copperContentPct })).toBe(
    expected,
  );
});
