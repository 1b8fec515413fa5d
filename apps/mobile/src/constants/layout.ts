export const LAYOUT = {
  touchTarget: 44,
  controlHeight: 50,
  headerHeight: 60,
  glassButtonSize: 48,
  actionButtonSize: 60,
  /** Bottom padding that lets a list scroll clear of the action button, excluding the safe area. */
  actionButtonClearance: 96,
  /** Limit of the system text scale in headers, tabs and badges, which cannot reflow. */
  maxCompactFontScale: 1.3,
  /** In a shorter window, decorative art shrinks to leave room for the content. */
  minTallWindowHeight: 700,
  pressedOpacity: 0.7,
} as const;

export const SHADOWS = {
  card: '0 2px 8px rgba(31, 93, 1, 0.05)',
  indicator: '0 1px 3px rgba(23, 31, 20, 0.12)',
  raised: '0 2px 6px rgba(23, 31, 20, 0.14)',
  floating: '0 6px 14px rgba(31, 93, 1, 0.32)',
} as const;
