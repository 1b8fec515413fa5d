import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '../constants/layout';
import { SPACING } from '../constants/spacing';
import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';
import { useLayoutSize } from './useLayoutSize';
import { useTitleVariant } from './useTitleVariant';

export interface ScreenHeaderProps {
  title: string;
  /** Shows a close button instead of the back button. */
  isModal?: boolean;
  /** Replaces the back button. The title follows it instead of being centred. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  isModal = false,
  headerLeft,
  headerRight,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { width: leftWidth, onLayout: onLeftLayout } = useLayoutSize();
  const { width: rightWidth, onLayout: onRightLayout } = useLayoutSize();
  const titleVariant = useTitleVariant(title, leftWidth + rightWidth + 2 * SPACING.xs);
  const titleOffset = headerLeft ? 0 : rightWidth - leftWidth;

  return (
    <View style={styles.header}>
      <View onLayout={onLeftLayout}>
        {headerLeft ?? (
          <GlyphButton
            glyph={isModal ? 'close' : 'chevron-left'}
            size={isModal ? 26 : 32}
            accessibilityLabel={isModal ? 'Close' : 'Back'}
            onPress={() => navigation.goBack()}
            style={styles.backButton}
          />
        )}
      </View>
      {/* The spacers centre the title on the screen, and collapse before the title wraps. */}
      <View style={[styles.spacer, { maxWidth: Math.max(0, titleOffset) }]} />
      <AppText
        role="heading"
        variant={titleVariant}
        color="text"
        align={headerLeft ? 'left' : 'center'}
        maxFontSizeMultiplier={LAYOUT.maxCompactFontScale}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.spacer, { maxWidth: Math.max(0, -titleOffset) }]} />
      <View onLayout={onRightLayout} style={styles.right}>
        {headerRight}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: LAYOUT.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  backButton: { marginLeft: -SPACING.md },
  spacer: { flexGrow: 1000 },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
  right: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
