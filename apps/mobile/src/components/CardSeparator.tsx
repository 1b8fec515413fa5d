import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '../constants/spacing';

/** The `ItemSeparatorComponent` of a virtualised list of cards. */
export function CardSeparator(): ReactNode {
  return <View style={{ height: SPACING.md }} />;
}
