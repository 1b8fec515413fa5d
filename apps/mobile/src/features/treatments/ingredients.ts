import type { Schemas, Treatment } from '../../api/types';
import { type Disease, DISEASES, type DiseaseTarget } from '../../formatting/diseases';

export type IngredientCatalogue = Schemas['IngredientCatalogue'];
export type ActiveIngredient = Schemas['ActiveIngredient'];

/** Returns lowercase ASCII words separated by single spaces, the form of the catalogue's aliases. */
export function normalizeIngredientText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

/** Returns the ingredients that have an alias in `text` as whole words. */
export function matchIngredients(catalogue: IngredientCatalogue, text: string): ActiveIngredient[] {
  const paddedText = ` ${normalizeIngredientText(text)} `;
  return catalogue.ingredients.filter(({ aliases }) =>
    aliases.some((alias) => paddedText.includes(` ${alias} `)),
  );
}

/** Partial activity counts only against the treatment's own target. */
export function isActiveAgainst(
  ingredient: ActiveIngredient,
  disease: Disease,
  target: DiseaseTarget,
): boolean {
  return (
    ingredient.targets.includes(disease) ||
    (disease === target && ingredient.partialTargets.includes(disease))
  );
}

/** A product without any recognised ingredient is assumed to act on its target. */
export function listProtectedDiseases(
  ingredients: readonly ActiveIngredient[],
  target: DiseaseTarget,
): Disease[] {
  return DISEASES.filter((disease) =>
    ingredients.length === 0
      ? disease === target
      : ingredients.some((ingredient) => isActiveAgainst(ingredient, disease, target)),
  );
}

export function isProtectiveAgainst(
  catalogue: IngredientCatalogue,
  { activeIngredient, targetDisease }: Pick<Treatment, 'activeIngredient' | 'targetDisease'>,
  disease: DiseaseTarget,
): boolean {
  const ingredients = matchIngredients(catalogue, activeIngredient);
  return disease !== 'other' && listProtectedDiseases(ingredients, targetDisease).includes(disease);
}
