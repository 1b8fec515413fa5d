import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

const KEYBOARD_TYPES = {
  decimal: 'decimal-pad',
  integer: 'number-pad',
  // The numeric keypads of iOS have no minus key.
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

type NumberFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  keypad?: keyof typeof KEYBOARD_TYPES;
};

/** Holds the typed text. The form's schema converts it with `createNumberSchema`. */
export function NumberField<Values extends FieldValues, Output>({
  keypad = 'decimal',
  ...fieldProps
}: NumberFieldProps<Values, Output>): ReactNode {
  return <TextField keyboardType={KEYBOARD_TYPES[keypad]} autoCorrect={false} {...fieldProps} />;
}
