import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PAPER_THEME } from '../constants/theme';
import { SnackbarProvider } from './SnackbarProvider';

/** Provides the contexts that the shared components require. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={PAPER_THEME}>
            <SnackbarProvider>
              <Portal.Host>{children}</Portal.Host>
            </SnackbarProvider>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
