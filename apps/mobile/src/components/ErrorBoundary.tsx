import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { COLORS } from '../constants/colors';
import { SPACING } from '../constants/spacing';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with a recovery screen after a render error, and remounts them on request. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    // After an error during startup, the splash screen would cover the recovery screen.
    hideSplashScreen();
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollView contentContainerStyle={styles.screen}>
        <EmptyState
          sprite="vineSenescence"
          title="Something went wrong"
          message="RowRose had to stop. Everything you saved is still on this phone."
          action={{ label: 'Restart RowRose', onPress: () => this.setState({ hasError: false }) }}
        />
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, padding: SPACING.gutter, backgroundColor: COLORS.background },
});
