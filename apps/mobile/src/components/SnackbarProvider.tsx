import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { LAYOUT } from '../constants/layout';
import { RADIUS, SPACING } from '../constants/spacing';
import type { ButtonAction } from './AppButton';

export type ShowSnackbar = (text: string, action?: ButtonAction) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

interface SnackbarMessage {
  /** Restarts the timeout when a message replaces another. */
  key: number;
  text: string;
  action?: ButtonAction;
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const showSnackbar = useCallback<ShowSnackbar>((text, action) => {
    setMessage((previous) => ({ key: (previous?.key ?? 0) + 1, text, action }));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {message && (
        <Snackbar
          key={message.key}
          visible
          action={message.action}
          duration={message.action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
          onDismiss={() => setMessage(null)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  // Leaves the action button and a screen's footer reachable.
  wrapper: { bottom: LAYOUT.actionButtonSize + SPACING.gutter },
  snackbar: { marginHorizontal: SPACING.gutter, borderRadius: RADIUS.control },
});
