import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Props of every field that is bound to react-hook-form. `Output` is the result of the form's schema. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
