import { act, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { UiProvider } from './UiProvider';
import { useSnackbar } from './useSnackbar';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function showSnackbar(text) {
  const { result } = await renderHook(useSnackbar, { wrapper: UiProvider });
  await act(async () => result.current(text));
}

it('announces the message on iOS only, since Android reads the live region', async () => {
  await showSnackbar('Saved');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.select({ ios: [['Saved']], android: [] }),
  );
});

it('stays above an open keyboard', async () => {
  useKeyboardState.mockImplementation((selectValue) => selectValue({ height: 300 }));

  await showSnackbar('Saved');

  expect(
    screen.container.queryAll(({ props }) => StyleSheet.flatten(props.style)?.bottom === 380),
  ).toHaveLength(1);
});
