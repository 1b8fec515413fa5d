import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/spacing';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { getTitleVariant } from './getTitleVariant';
import { useKeyboardDismissal } from './useKeyboardDismissal';

export interface ConfirmDialogProps {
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
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useKeyboardDismissal(isVisible);
  if (!isVisible) return null;
  // On iOS, Paper nests the dialog in a view of the content's height, so a percentage would clip the content.
  const maxHeight = height - insets.top - insets.bottom - 2 * SPACING.gutter;

  return (
    <Portal>
      <Dialog visible testID="dialog" onDismiss={onDismiss} style={[styles.dialog, { maxHeight }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant={getTitleVariant(title)} color="primary">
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
    marginHorizontal: SPACING.gutter,
    borderRadius: RADIUS.sheet,
    backgroundColor: COLORS.surface,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  actions: { gap: SPACING.xs, padding: SPACING.gutter, paddingBottom: SPACING.md },
});
