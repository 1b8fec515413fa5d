import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { FONTS } from '../../constants/fonts';
import { SPACING } from '../../constants/spacing';
import { AppText } from '../AppText';

interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps): ReactNode {
  return (
    <View style={styles.frame}>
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
