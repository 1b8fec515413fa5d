import { type AndroidNativeProps, DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../DateTimePickerProps';

function showDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/**
 * Android has no combined picker, so `datetime` shows the date dialog and then the time dialog.
 * The time dialog ignores `minimumDate` and `maximumDate`; the form validates the result.
 */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const showDialogs = useEffectEvent(async () => {
    const { mode, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
    const date = await showDialog({ mode: 'date', value, minimumDate, maximumDate });
    const result = date && mode === 'datetime' ? await showDialog({ mode: 'time', value: date }) : date;
    if (result) onConfirm(result);
    else onDismiss();
  });

  useEffect(() => {
    void showDialogs();
  }, []);

  return null;
}
