import { isAfter } from 'date-fns';

import type { Treatment } from '../../../api/types';
import type { Formatters } from '../../../formatting/createFormatters';
import { type Disease, type DiseaseTarget, formatDiseaseList } from '../../../formatting/diseases';
import { joinDetails } from '../../../formatting/text';
import {
  type ActiveIngredient,
  type IngredientCatalogue,
  isActiveAgainst,
  listProtectedDiseases,
  matchIngredients,
} from '../ingredients';
import { getProtectionEnd } from '../labelIntervals';
import { computeProductAmount } from '../productTotals';
import { findTargetWarning } from '../warnings/findTargetWarning';

type PreviewedTreatment = Pick<
  Treatment,
  'appliedAt' | 'activeIngredient' | 'targetDisease' | 'protectionDays' | 'dose' | 'doseUnit' | 'areaHa'
>;

interface ProtectionDescription {
  tone: 'info' | 'medium' | 'unknown';
  title: string;
  message: string;
  /** A disease that the ingredients do act on, when they do not act on the target. */
  suggestedTarget?: Disease;
}

/** A mixture lasts as long as its most durable component. Infinity means that rain does not remove it. */
function getRainLimitMm(
  catalogue: IngredientCatalogue | null,
  ingredients: readonly ActiveIngredient[],
  target: DiseaseTarget,
): number {
  if (ingredients.length === 0) return catalogue?.unknownDepositLimits.rainLimitMm ?? Infinity;
  return Math.max(
    ...ingredients
      .filter((ingredient) => target === 'other' || isActiveAgainst(ingredient, target, target))
      .map(({ depositLimits }) => depositLimits.rainLimitMm ?? Infinity),
  );
}

/** Previews the nominal protection. The server computes the effective protection from the weather. */
export function describeProtection(
  treatment: PreviewedTreatment,
  catalogue: IngredientCatalogue | null,
  formatters: Formatters,
  now: Date,
): ProtectionDescription {
  const target = treatment.targetDisease;
  const ingredients = catalogue ? matchIngredients(catalogue, treatment.activeIngredient) : [];
  const diseases = listProtectedDiseases(ingredients, target);
  const amount = computeProductAmount(treatment);
  const amountText = amount > 0 && `${formatters.formatAmount(amount, treatment.doseUnit)} of product in all`;

  const targetWarning = catalogue && findTargetWarning(catalogue, treatment);
  if (targetWarning) return { ...targetWarning, tone: 'medium', suggestedTarget: diseases[0] };
  if (diseases.length === 0 || treatment.protectionDays === 0) {
    return {
      tone: 'unknown',
      title: 'For the record only',
      message: joinDetails(['It does not change the advice', amountText]),
    };
  }

  const protectionEnd = getProtectionEnd(treatment);
  const endText = formatters.formatWeekdayDate(protectionEnd, now);
  const isRunning = isAfter(protectionEnd, now);
  const rainLimitMm = getRainLimitMm(catalogue, ingredients, target);
  return {
    tone: isRunning ? 'info' : 'unknown',
    title: isRunning ? `Protected until ${endText}` : `Protection ended by ${endText}`,
    message: joinDetails([
      isRunning && rainLimitMm < Infinity && `Or until ${formatters.formatRain(rainLimitMm)} of rain`,
      diseases.some((disease) => disease !== target) && `Covers ${formatDiseaseList(diseases)}`,
      amountText,
    ]),
  };
}
