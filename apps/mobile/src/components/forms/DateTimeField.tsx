import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useFormatters } from '../../formatting/useFormatters';
import { useNow } from '../../formatting/useNow';
import type { DateTimePickerProps } from '../../services/DateTimePickerProps';
import { useServices } from '../../services/useServices';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { PickerButton } from './PickerButton';

type DateTimeFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>;

/** Opens the system's picker. The form value is a `Date`. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...pickerProps
}: DateTimeFieldProps<Values, Output>): ReactNode {
  const { DateTimePicker } = useServices();
  const { formatDay, formatDayTime } = useFormatters();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const formatValue = pickerProps.mode === 'date' ? formatDay : formatDayTime;

  function confirmValue(value: Date): void {
    setIsOpen(false);
    field.onChange(value);
  }

  return (
    <FieldFrame ref={ref} label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={formatValue(field.value, now)}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          value={field.value}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
