import { sortByName } from './sorting';

it.each([
  ['numbers by value', ['Block 10', 'Block 2'], ['Block 2', 'Block 10']],
  ['regardless of case and accents', ['Zeta', 'église', 'Alto'], ['Alto', 'église', 'Zeta']],
])('sorts %s', (_description, names, expectedNames) => {
  const items = sortByName(names.map((name) => ({ name })));

  expect(items.map(({ name }) => name)).toEqual(expectedNames);
});
