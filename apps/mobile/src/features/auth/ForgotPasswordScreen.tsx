import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApiClient } from '../../api/useApiClient';
import { emailSchema } from './accountSchemas';
import { AuthFormScreen } from './AuthFormScreen';
import type { AuthScreenProps } from './authRoutes';
import { EmailField } from './EmailField';
import { useAuthSubmission } from './useAuthSubmission';

const forgotPasswordSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ navigation, route }: AuthScreenProps<'ForgotPassword'>): ReactNode {
  const apiClient = useApiClient();
  const form = useForm({ resolver: zodResolver(forgotPasswordSchema), defaultValues: route.params });
  const submission = useAuthSubmission(form, async ({ email }) => {
    await apiClient.post('/auth/forgot-password', { email });
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <AuthFormScreen
      title="Forgot password"
      sprite="vineDormant"
      introduction="Enter the address of your account. We will send you a code to choose a new password."
      submitLabel="Send code"
      submission={submission}
    >
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
    </AuthFormScreen>
  );
}
