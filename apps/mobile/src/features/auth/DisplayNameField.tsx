import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../components/forms/TextField';
import { MAX_DISPLAY_NAME_LENGTH } from './accountSchemas';

export function DisplayNameField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
): ReactNode {
  return (
    <TextField
      hint="The members of your farms see this name."
      autoComplete="name"
      autoCapitalize="words"
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      {...fieldProps}
    />
  );
}
