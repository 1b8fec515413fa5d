import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

const PICKED_DAY = new Date('2026-06-03T08:00Z');

async function renderPicker(mode) {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  await render(
    <AndroidDateTimePicker title="Date" mode={mode} value={new Date('2026-06-01T08:00Z')} {...callbacks} />,
  );
  return callbacks;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function confirmDialog(value) {
  return act(async () => getOpenDialog().onValueChange({}, value));
}

it('confirms a date after one dialog', async () => {
  const { onConfirm } = await renderPicker('date');

  await confirmDialog(PICKED_DAY);

  expect(onConfirm).toHaveBeenCalledWith(PICKED_DAY);
});

it('opens the time dialog on the picked day and confirms its result', async () => {
  const { onConfirm } = await renderPicker('datetime');

  await confirmDialog(PICKED_DAY);
  await confirmDialog(new Date('2026-06-03T16:30Z'));

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DAY });
  expect(onConfirm.mock.calls).toEqual([[new Date('2026-06-03T16:30Z')]]);
});

it('confirms nothing when the time dialog is dismissed', async () => {
  const { onConfirm, onDismiss } = await renderPicker('datetime');

  await confirmDialog(PICKED_DAY);
  await act(async () => getOpenDialog().onDismiss());

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
