import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { COLORS } from '../constants/colors';
import { SPACING } from '../constants/spacing';
import { useContentPadding } from './useContentPadding';

interface ScrollContentProps {
  hasActionButton?: boolean;
  pullToRefresh?: { refreshing: boolean; onRefresh: () => void };
  testID?: string;
  children: ReactNode;
}

/** A scrolling column of cards. */
export function ScrollContent({
  hasActionButton,
  pullToRefresh,
  testID,
  children,
}: ScrollContentProps): ReactNode {
  const padding = useContentPadding({ hasActionButton });
  return (
    <ScrollView
      testID={testID}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
      refreshControl={
        pullToRefresh && (
          <RefreshControl {...pullToRefresh} colors={[COLORS.primary]} tintColor={COLORS.primary} />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
