import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { SessionCredentials } from '../../api/types';
import { useApiClient } from '../../api/useApiClient';
import { CODE_DIGIT_COUNT, codeSchema } from './accountSchemas';
import { useAuthFlow } from './AuthFlowContext';
import { AuthFormScreen } from './AuthFormScreen';
import type { AuthScreenProps } from './authRoutes';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { useAuthSubmission } from './useAuthSubmission';

const verifyCodeSchema = z.object({ code: codeSchema });

export function VerifyCodeScreen({ route }: AuthScreenProps<'VerifyCode'>): ReactNode {
  const { email } = route.params;
  const apiClient = useApiClient();
  const { signUpPassword: password, completeSignIn } = useAuthFlow();
  const form = useForm({ resolver: zodResolver(verifyCodeSchema), defaultValues: { code: '' } });
  const submission = useAuthSubmission(form, async ({ code }) => {
    const { data } = await apiClient.post<SessionCredentials>('/auth/verify', { email, code, password });
    await completeSignIn(data);
  });

  return (
    <AuthFormScreen
      title="Check your email"
      sprite="vineFlowering"
      introduction={`Enter the ${CODE_DIGIT_COUNT}-digit code that we sent to ${email}.`}
      submitLabel="Confirm"
      submission={submission}
    >
      <CodeField control={form.control} name="code" label="Code" onComplete={submission.submitForm} />
      <ResendCodeButton sendCode={() => apiClient.post('/auth/resend-code', { email })} />
    </AuthFormScreen>
  );
}
