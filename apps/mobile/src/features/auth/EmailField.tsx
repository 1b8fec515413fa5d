import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../components/forms/TextField';

export function EmailField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
): ReactNode {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
