import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, TONES, type Tone } from '../constants/colors';
import { SHADOWS } from '../constants/layout';
import { RADIUS, SPACING } from '../constants/spacing';
import { SectionHeader } from './SectionHeader';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Shown opposite `title`. A string is drawn as a caption. */
  accessory?: ReactNode;
  tone?: Tone;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  accessory,
  tone,
  onPress,
  accessibilityLabel,
  testID,
  style,
  children,
}: CardProps): ReactNode {
  const toneStyle = tone && { backgroundColor: TONES[tone].surface, borderColor: TONES[tone].border };
  const containerProps = { 'aria-label': accessibilityLabel, testID, style: [styles.card, toneStyle, style] };
  const content = (
    <>
      {title !== undefined && <SectionHeader title={title} accessory={accessory} />}
      {children}
    </>
  );

  if (!onPress) return <View {...containerProps}>{content}</View>;
  return (
    <Touchable {...containerProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
});
