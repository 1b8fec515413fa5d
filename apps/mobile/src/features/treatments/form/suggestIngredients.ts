import type { DiseaseTarget } from '../../../formatting/diseases';
import { type IngredientCatalogue, matchIngredients, normalizeIngredientText } from '../ingredients';

const MAX_SUGGESTION_COUNT = 6;
/** The component of a mixture that is being typed: the text after the last separator. */
const LAST_COMPONENT_PATTERN = /[^+,;/]*$/;

/** Completes the last component of `text`. An empty component gets the ingredients that act on `target`. */
export function suggestIngredients(
  catalogue: IngredientCatalogue,
  text: string,
  target: DiseaseTarget,
): string[] {
  const component = normalizeIngredientText(LAST_COMPONENT_PATTERN.exec(text)?.[0] ?? '');
  if (matchIngredients(catalogue, component).length > 0) return [];

  const presentIngredients = matchIngredients(catalogue, text);
  return catalogue.ingredients
    .filter((ingredient) => !ingredient.withdrawnInEu && !presentIngredients.includes(ingredient))
    .filter(({ name, aliases, targets }) =>
      component === ''
        ? target !== 'other' && targets.includes(target)
        : [normalizeIngredientText(name), ...aliases].some((alias) => alias.startsWith(component)),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name }) => name);
}

export function applyIngredientSuggestion(text: string, ingredientName: string): string {
  return `${text.replace(LAST_COMPONENT_PATTERN, '')} ${ingredientName}`.trim();
}
