import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Glyph } from '../../../components/Glyph';
import { SPACING } from '../../../constants/spacing';
import { formatCount } from '../../../formatting/text';
import type { TreatmentWarning } from '../warnings/WarningContext';

/** Sits above Save, because a repeat spray is saved without scrolling to the warnings. */
export function WarningSummary({ warnings }: { warnings: readonly TreatmentWarning[] }): ReactNode {
  const [warning, ...otherWarnings] = warnings;
  if (!warning) return null;
  const suffix = otherWarnings.length > 0 ? `, and ${formatCount(otherWarnings.length, 'more warning')}` : '';

  return (
    <View style={styles.summary}>
      <Glyph name="alert-outline" size={18} color="medium" />
      <AppText variant="captionStrong" color="medium" style={styles.text}>
        {warning.title}
        {suffix}. You can still save.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
