import { render, screen } from '@testing-library/react-native';

import { MarkdownText } from './MarkdownText';

it('sets bold text in the bold family', async () => {
  await render(<MarkdownText markdown="Spray **before** the rain" />);

  expect(screen.getByText('before')).toHaveStyle({ fontFamily: 'NunitoSans_800ExtraBold' });
});

it.each([
  '![Leaf](https://remote.test/leaf.png)',
  '![Leaf](https://remote.test/leaf.svg)',
  '[![Leaf](https://remote.test/leaf.png)](https://remote.test)',
  '- **![Leaf][photo]**\n\n[photo]: https://remote.test/leaf.png',
  '[Leaf](https://remote.test)',
])('draws only the label of %j', async (markdown) => {
  await render(<MarkdownText markdown={markdown} />);

  expect(screen.getByText('Leaf')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
  expect(JSON.stringify(screen.toJSON())).not.toContain('remote.test');
});

it('draws HTML as text', async () => {
  await render(<MarkdownText markdown={'<img src="leaf.png">'} />);

  expect(screen.getByText('<img src="leaf.png">')).toBeOnTheScreen();
});
