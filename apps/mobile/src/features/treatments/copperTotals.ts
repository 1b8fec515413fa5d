import type { Treatment, VineyardUnit } from '../../api/types';
import { getSeasonYear } from './getSeasonYear';
import { type IngredientCatalogue, matchIngredients } from './ingredients';
import { computeProductAmount } from './productTotals';

type CopperUse = Pick<Treatment, 'appliedAt' | 'dose' | 'areaHa' | 'copperContentPct'>;

/** Returns the copper metal that `treatments` applied, averaged over the whole unit. */
export function computeCopperKgHa(treatments: readonly CopperUse[], unitAreaHa: number): number {
  const copperKg = treatments.reduce(
    (sum, treatment) => sum + (computeProductAmount(treatment) * (treatment.copperContentPct ?? 0)) / 100,
    0,
  );
  // Rounding to grams keeps floating-point error from exceeding a limit that is met exactly.
  return Math.round((copperKg / unitAreaHa) * 1000) / 1000;
}

/** Returns the copper of the `seasonCount` seasons that end with the season of `isoTime`. */
export function computeSeasonCopperKgHa(
  treatments: readonly CopperUse[],
  unit: Pick<VineyardUnit, 'lat' | 'areaHa'>,
  isoTime: string,
  seasonCount = 1,
): number {
  const lastSeasonYear = getSeasonYear(isoTime, unit.lat);
  const periodTreatments = treatments.filter(({ appliedAt }) => {
    const seasonYear = getSeasonYear(appliedAt, unit.lat);
    return seasonYear <= lastSeasonYear && seasonYear > lastSeasonYear - seasonCount;
  });
  return computeCopperKgHa(periodTreatments, unit.areaHa);
}

/** Such a treatment contains copper that the totals cannot count. */
export function isCopperContentMissing(
  catalogue: IngredientCatalogue,
  { activeIngredient, copperContentPct }: Pick<Treatment, 'activeIngredient' | 'copperContentPct'>,
): boolean {
  return (
    copperContentPct === null &&
    matchIngredients(catalogue, activeIngredient).some(({ containsCopper }) => containsCopper)
  );
}
