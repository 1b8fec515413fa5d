import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Glyph } from '../Glyph';
import type { Option } from '../OptionSheet';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { toggleValue } from './toggleValue';

interface ChoiceFieldProps<Values extends FieldValues, Output, Value> extends FieldProps<Values, Output> {
  options: readonly Option<Value>[];
  /** The form value is an array of option values. */
  isMultiple?: boolean;
}

/** Shows every option as a chip. */
export function ChoiceField<Values extends FieldValues, Output, Value>({
  control,
  name,
  label,
  hint,
  options,
  isMultiple = false,
}: ChoiceFieldProps<Values, Output, Value>): ReactNode {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const selectedValues: readonly Value[] = isMultiple ? field.value : [field.value];

  return (
    <FieldFrame ref={ref} label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChipRow>
        {options.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Chip
              key={String(option.value)}
              role={isMultiple ? 'checkbox' : 'radio'}
              label={option.label}
              isSelected={isSelected}
              icon={
                isMultiple && (
                  <Glyph
                    name={isSelected ? 'check' : 'plus'}
                    size={18}
                    color={isSelected ? 'onPrimary' : 'primary'}
                  />
                )
              }
              onPress={() =>
                field.onChange(isMultiple ? toggleValue(selectedValues, option.value) : option.value)
              }
            />
          );
        })}
      </ChipRow>
    </FieldFrame>
  );
}
