import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/DateTimePickerProps';

/** Changing the text of `date-time-picker` to an ISO 8601 time confirms it; blurring dismisses the picker. */
export function FakeDateTimePicker({ value, onConfirm, onDismiss }: DateTimePickerProps): ReactNode {
  return (
    <TextInput
      testID="date-time-picker"
      value={value.toISOString()}
      onChangeText={(text) => onConfirm(new Date(text))}
      onBlur={onDismiss}
    />
  );
}
