import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/spacing';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  /** An empty or absent value is shown as "Not recorded". */
  value: string | null | undefined;
}

/** A value that does not fit beside its label moves below it. */
export function DetailRow({ label, value }: DetailRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondary">{label}</AppText>
      <AppText
        variant={value ? 'bodyStrong' : 'body'}
        color={value ? 'text' : 'secondary'}
        style={styles.value}
      >
        {value || 'Not recorded'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  value: { flexShrink: 1 },
});
