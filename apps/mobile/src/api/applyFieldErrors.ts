import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from './ApiError';

/** Shows the server's validation errors beside the fields of `form`. Returns whether any matched a field. */
export function applyFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): boolean {
  if (!(error instanceof ApiError)) return false;
  const fieldErrors = Object.entries(error.fieldErrors).filter(
    ([fieldName]) => fieldName in form.getValues(),
  );
  for (const [fieldName, messages] of fieldErrors) {
    form.setError(fieldName as FieldPath<Values>, { message: messages.join(' ') });
  }
  return fieldErrors.length > 0;
}
