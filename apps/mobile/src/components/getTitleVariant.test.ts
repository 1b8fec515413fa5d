import { getTitleVariant } from './getTitleVariant';

it.each([
  [20, 20, 'header'],
  [36, 20, 'title'],
  [60, 20, 'heading'],
  [30, 9, 'heading'],
  [60, 9, 'captionStrong'],
])('a title of %i characters on a line of %i takes the %s style', (titleLength, lineLength, expected) => {
  expect(getTitleVariant('a'.repeat(titleLength), lineLength)).toBe(expected);
});
