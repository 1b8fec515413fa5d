import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { applyFieldErrors } from '../../api/applyFieldErrors';
import { getErrorMessage } from '../../api/getErrorMessage';
import { useApiClient } from '../../api/useApiClient';
import { FormScreen } from '../../components/forms/FormScreen';
import { PasswordField } from '../../components/forms/PasswordField';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { useSnackbar } from '../../components/useSnackbar';
import { useIsOnline, useSessionManager } from '../../sync/DataContext';
import { currentPasswordSchema } from '../auth/accountSchemas';
import { OwnedFarmsCard } from './OwnedFarmsCard';
import { useAccountDeletionPreview } from './useAccountDeletionPreview';

const accountDeletionSchema = z.object({ password: currentPasswordSchema });
const SKELETON_HEIGHTS = [180];

function getDisabledReason(isOnline: boolean, hasPreview: boolean): string | undefined {
  if (!isOnline) return 'You need a connection to delete your account.';
  return hasPreview ? undefined : 'First we check which farms go with your account.';
}

export function DeleteAccountScreen(): ReactNode {
  const apiClient = useApiClient();
  const { endSession } = useSessionManager();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(accountDeletionSchema), defaultValues: { password: '' } });
  const preview = useAccountDeletionPreview();

  async function deleteAccount(values: z.output<typeof accountDeletionSchema>): Promise<boolean> {
    try {
      await apiClient.delete('/account', { data: values });
    } catch (error) {
      if (applyFieldErrors(form, error)) return false;
      throw error;
    }
    await endSession();
    showSnackbar('Your account has been deleted.');
    return true;
  }

  return (
    <FormScreen
      title="Delete account"
      form={form}
      submitLabel="Delete my account"
      isDestructive
      disabledReason={getDisabledReason(isOnline, preview.isSuccess)}
      onSubmit={deleteAccount}
    >
      <Notice
        tone="high"
        title="This cannot be undone"
        message="Your account, alerts and chat history are deleted. What you logged on other people’s farms stays, without a link to your account."
      />
      {preview.isLoading && <Skeleton heights={SKELETON_HEIGHTS} />}
      {preview.isError && (
        <Notice
          tone="medium"
          message={getErrorMessage(preview.error)}
          action={{ label: 'Retry', onPress: () => preview.refetch() }}
        />
      )}
      {preview.isSuccess && <OwnedFarmsCard farms={preview.data.farms} />}
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="Enter your password to confirm."
      />
    </FormScreen>
  );
}
