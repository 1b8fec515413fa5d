import type { ReactNode } from 'react';

import { TONES } from '../constants/colors';
import { Badge, type BadgeProps } from './Badge';
import { LevelBars, type DisplayLevel } from './LevelBars';

export const LEVEL_LABELS: Record<DisplayLevel, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  unknown: 'Not enough data',
};

interface LevelBadgeProps extends Partial<Omit<BadgeProps, 'icon'>> {
  level: DisplayLevel;
}

/** Shows a risk level as a word and bars, so that it never depends on colour alone. */
export function LevelBadge({
  level,
  label = LEVEL_LABELS[level],
  tone = level,
  style,
}: LevelBadgeProps): ReactNode {
  return (
    <Badge
      label={label}
      tone={tone}
      icon={<LevelBars level={level} color={TONES[tone].text} />}
      style={style}
    />
  );
}
