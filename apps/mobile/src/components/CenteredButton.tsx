import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { LAYOUT } from '../constants/layout';
import { SPACING } from '../constants/spacing';
import { AppButton } from './AppButton';

const PREFERRED_WIDTH = 200;
const SIDE_CLEARANCE = SPACING.gutter + LAYOUT.actionButtonSize + SPACING.sm;

/** The button under a list or an empty state. It stays clear of the action button where its label allows. */
export function CenteredButton(buttonProps: Omit<ComponentProps<typeof AppButton>, 'style'>): ReactNode {
  const minWidth = Math.min(PREFERRED_WIDTH, useWindowDimensions().width - 2 * SIDE_CLEARANCE);
  return <AppButton {...buttonProps} style={[styles.button, { minWidth }]} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: SPACING.md },
});
