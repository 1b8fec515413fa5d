import { use, useImperativeHandle, useRef, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { FONTS } from '../../constants/fonts';
import { SPACING } from '../../constants/spacing';
import { AppText } from '../AppText';
import { ScrollToFieldContext } from './ScrollToFieldContext';

interface FieldFrameProps {
  /** For a field without a text input. react-hook-form focuses the first invalid field, which scrolls to it. */
  ref?: Ref<{ focus: () => void }>;
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  children: ReactNode;
}

export function FieldFrame({ ref, label, hint, errorMessage, children }: FieldFrameProps): ReactNode {
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  useImperativeHandle(ref, () => ({ focus: () => viewRef.current && scrollToField?.(viewRef.current) }));

  return (
    <View ref={viewRef} style={styles.frame}>
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
      {children}
      {errorMessage ? (
        <AppText role="alert" aria-live="polite" variant="captionStrong" color="high">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs },
  label: { fontFamily: FONTS.bold, color: COLORS.textLabel },
});
