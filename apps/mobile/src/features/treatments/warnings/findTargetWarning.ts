import type { Treatment } from '../../../api/types';
import { formatDiseaseList, getDiseaseName } from '../../../formatting/diseases';
import { formatList } from '../../../formatting/text';
import { type IngredientCatalogue, listProtectedDiseases, matchIngredients } from '../ingredients';
import type { TreatmentWarning } from './WarningContext';

/** Warns when none of a product's recognised ingredients acts on its target. */
export function findTargetWarning(
  catalogue: IngredientCatalogue,
  { activeIngredient, targetDisease }: Pick<Treatment, 'activeIngredient' | 'targetDisease'>,
): TreatmentWarning | null {
  const ingredients = matchIngredients(catalogue, activeIngredient);
  const diseases = listProtectedDiseases(ingredients, targetDisease);
  if (targetDisease === 'other' || diseases.includes(targetDisease)) return null;

  const subject = `${formatList(ingredients.map(({ name }) => name))} ${ingredients.length > 1 ? 'do' : 'does'}`;
  return {
    title: `No protection against ${getDiseaseName(targetDisease)}`,
    message: `${subject} not act on it${diseases.length > 0 ? `, only on ${formatDiseaseList(diseases)}` : ''}.`,
  };
}
