import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';

import { TEXT_COLORS, type TextColor } from './AppText';

export type GlyphName = MaterialDesignIconsIconName;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: TextColor;
}

/** A decorative line icon. The control around it carries the accessibility label. */
export function Glyph({ name, size = 24, color = 'primary' }: GlyphProps): ReactNode {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={TEXT_COLORS[color]} />;
}
