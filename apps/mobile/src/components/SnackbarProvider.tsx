import { createContext, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { LAYOUT } from '../constants/layout';
import { RADIUS, SPACING } from '../constants/spacing';
import type { ButtonAction } from './AppButton';

/** Leaves the action button and a screen's footer reachable. */
const BOTTOM_OFFSET = LAYOUT.actionButtonSize + SPACING.gutter;

export type ShowSnackbar = (text: string, action?: ButtonAction) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

interface SnackbarMessage {
  /** Restarts the timeout when a message replaces another. */
  key: number;
  text: string;
  action?: ButtonAction;
}

interface MessageSnackbarProps {
  message: SnackbarMessage;
  onDismiss: () => void;
}

function MessageSnackbar({ message: { text, action }, onDismiss }: MessageSnackbarProps): ReactNode {
  // The keyboard covers an edge-to-edge window instead of resizing it.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  useEffect(() => {
    // Paper marks the snackbar as a live region, which only Android supports.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Snackbar
      visible
      action={action}
      duration={action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
      onDismiss={onDismiss}
      wrapperStyle={{ bottom: keyboardHeight + BOTTOM_OFFSET }}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const showSnackbar = useCallback<ShowSnackbar>((text, action) => {
    setMessage((previous) => ({ key: (previous?.key ?? 0) + 1, text, action }));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {message && <MessageSnackbar key={message.key} message={message} onDismiss={() => setMessage(null)} />}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: SPACING.gutter, borderRadius: RADIUS.control },
});
