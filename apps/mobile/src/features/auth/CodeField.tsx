import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldFrame } from '../../components/forms/FieldFrame';
import type { FieldProps } from '../../components/forms/FieldProps';
import { TextBox } from '../../components/forms/TextBox';
import { FONTS } from '../../constants/fonts';
import { LAYOUT } from '../../constants/layout';
import { SPACING } from '../../constants/spacing';
import { CODE_DIGIT_COUNT } from './accountSchemas';

interface CodeFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Called when the last digit is entered. */
  onComplete: () => void;
}

export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  onComplete,
}: CodeFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  // `maxLength` is not used, because it would truncate a pasted code that contains spaces.
  function updateCode(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_DIGIT_COUNT);
    onChange(code);
    if (code.length === CODE_DIGIT_COUNT && code !== value) onComplete();
  }

  return (
    <FieldFrame label={label} hint="The code works for 10 minutes." errorMessage={fieldState.error?.message}>
      <TextBox
        ref={ref}
        aria-label={label}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        maxFontSizeMultiplier={LAYOUT.maxCompactFontScale}
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={updateCode}
        style={styles.code}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.pixel, fontSize: 40, letterSpacing: SPACING.md, textAlign: 'center' },
});
