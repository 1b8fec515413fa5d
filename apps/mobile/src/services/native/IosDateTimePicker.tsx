import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { BottomSheet } from '../../components/BottomSheet';
import type { DateTimePickerProps } from '../DateTimePickerProps';

/** The iOS picker is a plain view, so it is presented in the app's bottom sheet. */
export function IosDateTimePicker({
  title,
  value,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  const [draftValue, setDraftValue] = useState(value);
  return (
    <BottomSheet
      isVisible
      title={title}
      onDismiss={onDismiss}
      footer={<AppButton label="Done" onPress={() => onConfirm(draftValue)} />}
    >
      <DateTimePicker
        {...pickerProps}
        testID="ios-date-time-picker"
        display="spinner"
        themeVariant="light"
        value={draftValue}
        onValueChange={(_event, newValue) => setDraftValue(newValue)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
