import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { AppButton } from '../AppButton';
import { OptionSheet, type Option } from '../OptionSheet';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { PickerButton } from './PickerButton';
import { toggleValue } from './toggleValue';

export interface SelectFieldProps<Values extends FieldValues, Output, Value> extends FieldProps<
  Values,
  Output
> {
  options: readonly Option<Value>[];
  placeholder?: string;
  /** The form value is an array of option values. */
  isMultiple?: boolean;
}

function formatSelection([firstOption, ...otherOptions]: readonly Option<unknown>[]): string {
  if (!firstOption) return '';
  return otherOptions.length > 0 ? `${firstOption.label} +${otherOptions.length}` : firstOption.label;
}

/** Shows the selection, and lists the options in a bottom sheet. */
export function SelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  label,
  hint,
  options,
  placeholder,
  isMultiple = false,
}: SelectFieldProps<Values, Output, Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const selectedValues: readonly Value[] = isMultiple ? field.value : [field.value];
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));
  const isAllSelected = selectedOptions.length === options.length;

  return (
    <FieldFrame ref={ref} label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={formatSelection(selectedOptions)}
        placeholder={placeholder}
        sprite={selectedOptions[0]?.sprite}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        selectedValues={selectedValues}
        isMultiple={isMultiple}
        onSelect={(value) => field.onChange(isMultiple ? toggleValue(selectedValues, value) : value)}
        onDismiss={() => setIsOpen(false)}
      >
        {isMultiple && options.length > 2 && (
          <AppButton
            variant="text"
            isCompact
            label={isAllSelected ? 'Clear all' : 'Select all'}
            onPress={() => field.onChange(isAllSelected ? [] : options.map((option) => option.value))}
          />
        )}
      </OptionSheet>
    </FieldFrame>
  );
}
