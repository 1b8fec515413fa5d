import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../constants/spacing';

/** Puts a title and its accessory at opposite ends of a line, and wraps the accessory if both do not fit. */
export function TitleRow({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
  },
});
