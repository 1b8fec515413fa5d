import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { SectionHeader } from '../SectionHeader';

interface FormSectionProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function FormSection({ title, caption, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} accessory={caption} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.md },
});
