import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '../constants/layout';
import { SPACING } from '../constants/spacing';

interface ContentPadding {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
}

/** Returns the `contentContainerStyle` that keeps scrolling content clear of the home bar and the action button. */
export function useContentPadding({ hasActionButton = false } = {}): ContentPadding {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: insets.bottom + (hasActionButton ? LAYOUT.actionButtonClearance : SPACING.xl),
  };
}
