import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { PasswordField } from '../../components/forms/PasswordField';
import type { TextFieldProps } from '../../components/forms/TextField';
import { NEW_PASSWORD_HINT } from './accountSchemas';

export function NewPasswordField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
): ReactNode {
  return <PasswordField hint={NEW_PASSWORD_HINT} autoComplete="new-password" {...fieldProps} />;
}
