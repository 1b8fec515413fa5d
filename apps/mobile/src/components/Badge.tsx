import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type Tone } from '../constants/colors';
import { LAYOUT } from '../constants/layout';
import { RADIUS, SPACING } from '../constants/spacing';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, icon, style }: BadgeProps): ReactNode {
  return (
    // The outer row keeps the pill at the width of its content inside a column.
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: TONES[tone].fill }]}>
        {icon}
        <AppText
          variant="captionStrong"
          color={tone}
          maxFontSizeMultiplier={LAYOUT.maxCompactFontScale}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xs - 1,
    borderRadius: RADIUS.tabs,
  },
  label: { flexShrink: 1 },
});
