import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SpriteName } from '../constants/art';
import { COLORS } from '../constants/colors';
import { LAYOUT } from '../constants/layout';
import { RADIUS, SPACING } from '../constants/spacing';
import type { ButtonAction } from './AppButton';
import { AppText } from './AppText';
import { CenteredButton } from './CenteredButton';
import { Sprite } from './Sprite';

interface EmptyStateProps {
  sprite: SpriteName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ sprite, title, message, action }: EmptyStateProps): ReactNode {
  const isTallWindow = useWindowDimensions().height >= LAYOUT.minTallWindowHeight;
  return (
    <View style={styles.container}>
      <View style={[styles.art, { padding: isTallWindow ? SPACING.xl : SPACING.md }]}>
        <Sprite name={sprite} size={isTallWindow ? 72 : 48} />
      </View>
      <AppText role="heading" variant={isTallWindow ? 'header' : 'title'} color="primary" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="secondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <CenteredButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  art: {
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.track,
  },
  message: { maxWidth: 300 },
});
