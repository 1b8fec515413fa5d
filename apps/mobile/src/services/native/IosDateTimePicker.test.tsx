import { fireEvent, render, screen } from '@testing-library/react-native';

import { UiProvider } from '../../components/UiProvider';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

it('confirms only the last value, when Done is pressed', async () => {
  const onConfirm = jest.fn();
  await render(
    <IosDateTimePicker
      title="Date"
      mode="date"
      value={new Date(0)}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />,
    { wrapper: UiProvider },
  );

  for (const isoDate of ['2026-06-02', '2026-06-03']) {
    await fireEvent(screen.getByTestId('ios-date-time-picker'), 'valueChange', {}, new Date(isoDate));
  }
  await fireEvent.press(screen.getByText('Done'));

  expect(onConfirm.mock.calls).toEqual([[new Date('2026-06-03')]]);
});
