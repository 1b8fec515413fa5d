import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/spacing';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  /** An empty or absent value is shown as "Not recorded". */
  value: string | null | undefined;
}

export function DetailRow({ label, value }: DetailRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={value ? 'bodyStrong' : 'body'}
        color={value ? 'text' : 'secondary'}
        align="right"
        style={styles.value}
      >
        {value || 'Not recorded'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
