import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { COLORS } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/spacing';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { getTitleVariant } from './getTitleVariant';
import { useKeyboardDismissal } from './useKeyboardDismissal';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** While a returned promise is pending, the confirm button shows a spinner. */
  onConfirm: () => unknown;
  onDismiss: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled,
  onConfirm,
  onDismiss,
  children,
}: ConfirmDialogProps): ReactNode {
  useKeyboardDismissal(isVisible);
  if (!isVisible) return null;

  return (
    <Portal>
      <Dialog visible testID="dialog" onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant={getTitleVariant(title)}>
            {title}
          </AppText>
          {message ? <AppText>{message}</AppText> : null}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <AppButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <AppButton label={cancelLabel} variant="text" onPress={onDismiss} />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: SPACING.gutter,
    borderRadius: RADIUS.sheet,
    backgroundColor: COLORS.surface,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  actions: { gap: SPACING.xs, padding: SPACING.gutter, paddingBottom: SPACING.md },
});
