import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { SCENES, type Sky } from '../constants/art';

interface SceneProps {
  height: number;
  sky?: Sky;
  isDormant?: boolean;
  /** The part that stays visible when `height` crops the picture. */
  anchor?: 'top' | 'center' | 'bottom';
}

/** The decorative vineyard landscape, as wide as its parent. */
export function Scene({
  height,
  sky = 'clear',
  isDormant = false,
  anchor = 'center',
}: SceneProps): ReactNode {
  const season = isDormant ? 'dormant' : 'growing';
  return (
    <Image
      alt=""
      accessible={false}
      testID={`scene-${sky}-${season}`}
      source={SCENES[sky][season]}
      contentFit="cover"
      contentPosition={anchor}
      style={{ width: '100%', height }}
    />
  );
}
