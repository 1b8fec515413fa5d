import type { ReactNode } from 'react';

import { isTransientError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/getErrorMessage';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../sync/DataContext';
import type { AuthSubmission } from './useAuthSubmission';

interface AuthSubmitButtonProps {
  label: string;
  submission: AuthSubmission;
}

/** The submit button of an auth form, below the offline banner or the latest failure. */
export function AuthSubmitButton({ label, submission }: AuthSubmitButtonProps): ReactNode {
  const { submitForm, isSubmitting, error } = submission;
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && (
        <Notice
          tone="medium"
          glyph="wifi-off"
          title="You are offline"
          message="Connect to the internet to continue."
        />
      )}
      {isOnline && error !== null && (
        <Notice
          tone="high"
          message={getErrorMessage(error)}
          action={isTransientError(error) ? { label: 'Retry', onPress: submitForm } : undefined}
        />
      )}
      <AppButton label={label} isDisabled={!isOnline} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
