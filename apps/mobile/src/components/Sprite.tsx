import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';

import { SPRITES, type SpriteName } from '../constants/art';

interface SpriteProps {
  name: SpriteName;
  /** A multiple of 8 keeps the pixels square. */
  size?: number;
  style?: ImageStyle;
}

/** Decorative pixel art. */
export function Sprite({ name, size = 32, style }: SpriteProps): ReactNode {
  return (
    <Image alt="" accessible={false} source={SPRITES[name]} style={[{ width: size, height: size }, style]} />
  );
}
