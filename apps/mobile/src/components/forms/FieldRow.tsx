import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/spacing';

interface FieldRowProps {
  /** At the default text size; it grows with the system's font scale. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Lays fields or buttons out in equal columns, and stacks them when the columns would be too narrow. */
export function FieldRow({ minColumnWidth = 128, children }: FieldRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: minColumnWidth * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
