import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { LAYOUT } from '../constants/layout';
import type { TextColor } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';

interface GlyphButtonProps {
  glyph: GlyphName;
  accessibilityLabel: string;
  onPress: () => void;
  size?: number;
  color?: TextColor;
  style?: StyleProp<ViewStyle>;
}

export function GlyphButton({
  glyph,
  accessibilityLabel,
  onPress,
  size,
  color,
  style,
}: GlyphButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={[styles.button, style]}>
      <Glyph name={glyph} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
