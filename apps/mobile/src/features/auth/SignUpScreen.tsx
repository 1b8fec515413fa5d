import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApiClient } from '../../api/useApiClient';
import { displayNameSchema, emailSchema, newPasswordSchema } from './accountSchemas';
import { useAuthFlow } from './AuthFlowContext';
import { AuthFormScreen } from './AuthFormScreen';
import type { AuthScreenProps } from './authRoutes';
import { DisplayNameField } from './DisplayNameField';
import { EmailField } from './EmailField';
import { NewPasswordField } from './NewPasswordField';
import { useAuthSubmission } from './useAuthSubmission';

const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen({ navigation, route }: AuthScreenProps<'SignUp'>): ReactNode {
  const apiClient = useApiClient();
  const { setSignUpPassword } = useAuthFlow();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });
  const submission = useAuthSubmission(form, async (values) => {
    await apiClient.post('/auth/signup', values);
    setSignUpPassword(values.password);
    navigation.navigate('VerifyCode', { email: values.email });
  });

  return (
    <AuthFormScreen
      title="Create account"
      sprite="vineShoots"
      introduction="Start your own farm, or join one with the address that received its invitation."
      submitLabel="Send code"
      submission={submission}
    >
      <DisplayNameField
        control={form.control}
        name="displayName"
        label="Name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        hint="We send a code to confirm it."
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
    </AuthFormScreen>
  );
}
