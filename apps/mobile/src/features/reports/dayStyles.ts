import { LEVEL_LABELS } from '../../components/LevelBadge';
import type { DisplayLevel } from '../../components/LevelBars';
import { COLORS, TONES } from '../../constants/colors';

/** The levels differ in lightness as well as hue, so the calendar also reads in greyscale. */
export const DAY_COLORS: Record<DisplayLevel, { background: string; border: string; text: string }> = {
  high: { background: TONES.high.text, border: TONES.high.text, text: COLORS.onPrimary },
  medium: { background: TONES.medium.graphic, border: TONES.medium.graphic, text: COLORS.text },
  low: { background: TONES.low.fill, border: TONES.low.fill, text: TONES.low.text },
  unknown: { background: COLORS.surface, border: TONES.unknown.border, text: TONES.unknown.text },
};

export const DAY_LEVEL_LABELS: Record<DisplayLevel, string> = { ...LEVEL_LABELS, unknown: 'No data' };
