import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/spacing';

interface ChipRowProps {
  /** Scrolls one line across the screen's gutters instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ isScrollable = false, children }: ChipRowProps): ReactNode {
  if (!isScrollable) return <View style={[styles.row, styles.wrapped]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      nestedScrollEnabled
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.row, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  scrollContent: { paddingHorizontal: SPACING.gutter },
});
