import { fireEvent, screen, within } from '@testing-library/react-native';

/** Waits for the button and presses it. `containerTestId` limits the search, as to "dialog". */
export async function pressButton(name: string | RegExp, containerTestId?: string) {
  const container = containerTestId ? within(await screen.findByTestId(containerTestId)) : screen;
  await fireEvent.press(await container.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
