import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';

import { COLORS } from '../constants/colors';
import { FONTS } from '../constants/fonts';
import { LAYOUT, SHADOWS } from '../constants/layout';
import { RADIUS, SPACING } from '../constants/spacing';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface GlassButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  badgeCount?: number;
  /** A `Glyph` or a `Sprite`. */
  children: ReactNode;
}

export function GlassButton({
  accessibilityLabel,
  onPress,
  badgeCount = 0,
  children,
}: GlassButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <View style={styles.glass}>
        <BlurView intensity={24} tint="light" style={[StyleSheet.absoluteFill, styles.content]} />
        <LinearGradient
          colors={[COLORS.glassTop, COLORS.glassBottom]}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.8, y: 1 }}
          style={styles.content}
        >
          {children}
        </LinearGradient>
      </View>
      {badgeCount > 0 && (
        <Badge aria-hidden allowFontScaling={false} style={styles.badge}>
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: LAYOUT.glassButtonSize,
    height: LAYOUT.glassButtonSize,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.raised,
  },
  glass: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLORS.surface,
  },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LAYOUT.glassButtonSize / 2,
  },
  badge: {
    position: 'absolute',
    top: -SPACING.xxs,
    right: -SPACING.xs,
    fontFamily: FONTS.extraBold,
    fontSize: 12,
  },
});
