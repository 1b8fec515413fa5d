import { buildIngredientCatalogue } from '../../../../test/factories/ingredientCatalogue';
import { applyIngredientSuggestion, suggestIngredients } from './suggestIngredients';

it.each([
  ['the approved ingredients against the target', '', ['Copper', 'Metalaxyl-M']],
  ['an ingredient by a translated alias', 'souf', ['Sulphur']],
  ['no withdrawn ingredient', 'manc', []],
  ['nothing for a recognised ingredient', 'Copper hydroxide', []],
  ['no ingredient twice', 'Copper + ', ['Metalaxyl-M']],
])('suggests %s', (_description, text, expected) => {
  expect(suggestIngredients(buildIngredientCatalogue(), text, 'downy_mildew')).toEqual(expected);
});

it.each([
  ['met', 'Metalaxyl-M'],
  ['Copper + met', 'Copper + Metalaxyl-M'],
])('replaces the last component of "%s"', (text, expected) => {
  expect(applyIngredientSuggestion(text, 'Metalaxyl-M')).toBe(expected);
});
