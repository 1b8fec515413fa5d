import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { applyFieldErrors } from '../../api/applyFieldErrors';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { useIsOnline } from '../../sync/DataContext';

export interface AuthSubmission {
  /** Does nothing while the device is offline or a submission is running. */
  submitForm: () => void;
  isSubmitting: boolean;
  /** The latest failure, unless it is shown beside a field. */
  error: unknown;
}

export function useAuthSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<void>,
): AuthSubmission {
  const isOnline = useIsOnline();
  const [error, setError] = useState<unknown>(null);

  const { isRunning, runAction } = useExclusiveAction(async () => {
    if (!isOnline) return;
    setError(null);
    try {
      await form.handleSubmit((values) => sendValues(values))();
    } catch (submitError) {
      if (!applyFieldErrors(form, submitError)) setError(submitError);
    }
  });

  return { submitForm: runAction, isSubmitting: isRunning, error };
}
