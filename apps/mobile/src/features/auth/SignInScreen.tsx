import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { SessionCredentials } from '../../api/types';
import { useApiClient } from '../../api/useApiClient';
import { AppButton } from '../../components/AppButton';
import { PasswordField } from '../../components/forms/PasswordField';
import { SPACING } from '../../constants/spacing';
import { useSessionStore } from '../../stores/useSessionStore';
import { currentPasswordSchema, emailSchema } from './accountSchemas';
import { useAuthFlow } from './AuthFlowContext';
import type { AuthScreenProps } from './authRoutes';
import { AuthSubmitButton } from './AuthSubmitButton';
import { EmailField } from './EmailField';
import { ExpiredSessionNotice } from './ExpiredSessionNotice';
import { SignInLayout } from './SignInLayout';
import { useAuthSubmission } from './useAuthSubmission';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const apiClient = useApiClient();
  const { completeSignIn } = useAuthFlow();
  const expiredUser = useSessionStore((state) => state.expiredUser);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
  });
  const submission = useAuthSubmission(form, async (values) => {
    const { data } = await apiClient.post<SessionCredentials>('/auth/login', values);
    await completeSignIn(data);
  });

  return (
    <SignInLayout>
      {expiredUser && <ExpiredSessionNotice />}
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <AppButton
        label="Forgot password?"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        style={styles.forgotPasswordButton}
      />
      <AuthSubmitButton label="Sign in" submission={submission} />
      <AppButton
        label="Create account"
        variant="secondary"
        onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  forgotPasswordButton: { alignSelf: 'flex-end', marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
