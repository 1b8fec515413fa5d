import { buildIngredientCatalogue } from '../../../test/factories/ingredientCatalogue';
import { listProtectedDiseases, matchIngredients } from './ingredients';

const catalogue = buildIngredientCatalogue();

it.each([
  ['COPPER hydroxide 20%', ['Copper']],
  ['Caldo bordelés', ['Copper']],
  ['métalaxyl-M+rame', ['Copper', 'Metalaxyl-M']],
  ['Frame 50', []],
  ['', []],
])('recognises the ingredients of "%s"', (text, expectedNames) => {
  expect(matchIngredients(catalogue, text).map(({ name }) => name)).toEqual(expectedNames);
});

it.each([
  ['sulphur', 'downy_mildew', ['powdery_mildew']],
  ['copper', 'downy_mildew', ['downy_mildew']],
  ['copper', 'black_rot', ['downy_mildew', 'black_rot']],
  ['orange oil', 'botrytis', ['botrytis']],
  ['orange oil', 'other', []],
] as const)('%s aimed at %s protects against %j', (text, target, expectedDiseases) => {
  expect(listProtectedDiseases(matchIngredients(catalogue, text), target)).toEqual(expectedDiseases);
});
