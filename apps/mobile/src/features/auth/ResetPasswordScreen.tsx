import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { SessionCredentials } from '../../api/types';
import { useApiClient } from '../../api/useApiClient';
import { codeSchema, newPasswordSchema } from './accountSchemas';
import { useAuthFlow } from './AuthFlowContext';
import { AuthFormScreen } from './AuthFormScreen';
import type { AuthScreenProps } from './authRoutes';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodeButton } from './ResendCodeButton';
import { useAuthSubmission } from './useAuthSubmission';

const resetPasswordSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactNode {
  const { email } = route.params;
  const apiClient = useApiClient();
  const { completeSignIn } = useAuthFlow();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', password: '' },
  });
  const submission = useAuthSubmission(form, async (values) => {
    const { data } = await apiClient.post<SessionCredentials>('/auth/reset-password', { email, ...values });
    await completeSignIn(data);
  });

  return (
    <AuthFormScreen
      title="Reset password"
      sprite="vineBudburst"
      introduction={`Enter the code that we sent to ${email}, and choose a new password.`}
      submitLabel="Save and sign in"
      submission={submission}
    >
      <CodeField
        control={form.control}
        name="code"
        label="Code"
        onComplete={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <ResendCodeButton sendCode={() => apiClient.post('/auth/forgot-password', { email })} />
    </AuthFormScreen>
  );
}
