import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../api/getErrorMessage';
import { useServices } from '../../services/useServices';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { LeavePrompt } from '../LeavePrompt';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { KeyboardContent } from './KeyboardContent';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** Receives valid values. The form stays open if it resolves to false, or rejects (the error is shown). */
  onSubmit: (values: Output) => Promise<boolean | void>;
  /** Runs after a successful submit, once the discard prompt is disabled. Defaults to going back. */
  onSaved?: () => void;
  /** Disables the submit button, and is shown above it. */
  disabledReason?: string;
  /** Shown above the submit button, so it is visible without scrolling. */
  footerNote?: ReactNode;
  /** Enables the discard prompt for input that `form` does not hold, such as a parsed file. */
  hasUnsavedInput?: boolean;
  isDestructive?: boolean;
  headerRight?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSubmit,
  onSaved,
  disabledReason,
  footerNote,
  hasUnsavedInput = false,
  isDestructive = false,
  headerRight,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  const [submitErrorMessage, setSubmitErrorMessage] = useState<string | null>(null);
  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;

  const leaveForm = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (isSaved) leaveForm();
  }, [isSaved]);

  async function submitValues(values: Output): Promise<void> {
    setSubmitErrorMessage(null);
    try {
      if ((await onSubmit(values)) === false) return;
      Keyboard.dismiss();
      haptics.playFeedback('success');
      setIsSaved(true);
    } catch (error) {
      setSubmitErrorMessage(getErrorMessage(error));
    }
  }

  const footer = (
    <>
      {footerNote}
      {submitErrorMessage !== null && <Notice tone="high" message={submitErrorMessage} />}
      {hasFieldErrors && (
        <AppText variant="captionStrong" color="high" align="center">
          Check the fields marked in red.
        </AppText>
      )}
      {disabledReason !== undefined && (
        <AppText variant="caption" align="center">
          {disabledReason}
        </AppText>
      )}
      <AppButton
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={disabledReason !== undefined}
        isLoading={isSaved}
        onPress={() => form.handleSubmit(submitValues, () => haptics.playFeedback('warning'))()}
      />
    </>
  );

  return (
    <Screen title={title} isModal headerRight={headerRight}>
      <KeyboardContent footer={footer}>{children}</KeyboardContent>
      <LeavePrompt
        isEnabled={(isDirty || hasUnsavedInput) && !isSaved}
        isDestructive
        title="Discard changes?"
        message="What you entered has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
      />
    </Screen>
  );
}
