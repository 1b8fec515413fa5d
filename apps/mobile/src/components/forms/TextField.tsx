import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextBoxProps, 'ref' | 'value' | 'onBlur'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChangeText,
  ...textBoxProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <TextBox
        aria-label={label}
        accessibilityHint={typeof textBoxProps.suffix === 'string' ? textBoxProps.suffix : undefined}
        {...textBoxProps}
        ref={ref}
        value={value}
        isInvalid={fieldState.invalid}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </FieldFrame>
  );
}
