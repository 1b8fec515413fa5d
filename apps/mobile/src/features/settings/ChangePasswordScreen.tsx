import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { applyFieldErrors } from '../../api/applyFieldErrors';
import { useApiClient } from '../../api/useApiClient';
import { FormScreen } from '../../components/forms/FormScreen';
import { PasswordField } from '../../components/forms/PasswordField';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/useSnackbar';
import { useIsOnline } from '../../sync/DataContext';
import { currentPasswordSchema, newPasswordSchema } from '../auth/accountSchemas';
import { NewPasswordField } from '../auth/NewPasswordField';

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactNode {
  const apiClient = useApiClient();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function changePassword(values: z.output<typeof passwordChangeSchema>): Promise<boolean> {
    try {
      await apiClient.post('/account/password', values);
    } catch (error) {
      if (applyFieldErrors(form, error)) return false;
      throw error;
    }
    showSnackbar('Password changed.');
    return true;
  }

  return (
    <FormScreen
      title="Change password"
      form={form}
      submitLabel="Save password"
      disabledReason={isOnline ? undefined : 'You need a connection to change your password.'}
      onSubmit={changePassword}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" label="New password" />
      <Notice tone="info" message="Your other devices will ask for the new password." />
    </FormScreen>
  );
}
