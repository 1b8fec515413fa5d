import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../constants/colors';
import { LAYOUT, SHADOWS } from '../constants/layout';
import { RADIUS, SPACING } from '../constants/spacing';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useServices } from '../services/useServices';
import { AppText } from './AppText';
import { FloatingButton } from './FloatingButton';
import { Sprite } from './Sprite';
import { Touchable } from './Touchable';
import { useKeyboardDismissal } from './useKeyboardDismissal';

const ENTERING_DURATION_MS = 160;
const STAGGER_DELAY_MS = 40;

const ACTIONS = [
  { label: 'Treatment', hint: 'Log a spray', sprite: 'treatment', routeName: 'TreatmentForm' },
  { label: 'Scouting', hint: 'Log what you saw', sprite: 'scouting', routeName: 'ScoutingForm' },
  { label: 'Report', hint: 'Share a summary', sprite: 'report', routeName: 'Report' },
] as const;

interface ActionMenuProps {
  farmId: string;
  unitId?: string;
}

/** The floating action button of the tabbed screens, and the menu that it opens. */
export function ActionMenu({ farmId, unitId }: ActionMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  useKeyboardDismissal(isOpen);
  useFocusEffect(
    useCallback(() => {
      if (!isOpen) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsOpen(false);
        return true;
      });
      return () => subscription.remove();
    }, [isOpen]),
  );

  function toggleMenu(): void {
    haptics.playFeedback('impact');
    setIsOpen(!isOpen);
  }

  function openScreen(routeName: (typeof ACTIONS)[number]['routeName']): void {
    setIsOpen(false);
    navigation.navigate(routeName, { farmId, unitId });
  }

  return (
    <View aria-modal={isOpen} style={styles.overlay}>
      {isOpen && (
        <Animated.View
          entering={FadeIn.duration(ENTERING_DURATION_MS)}
          style={[styles.backdrop, { paddingBottom: insets.bottom + LAYOUT.actionButtonClearance }]}
        >
          <Pressable accessible={false} onPress={toggleMenu} style={StyleSheet.absoluteFill} />
          <View style={styles.actions}>
            {ACTIONS.map(({ label, hint, sprite, routeName }, index) => (
              <Animated.View
                key={label}
                entering={FadeInDown.duration(ENTERING_DURATION_MS).delay(
                  (ACTIONS.length - 1 - index) * STAGGER_DELAY_MS,
                )}
              >
                <Touchable
                  aria-label={label}
                  accessibilityHint={hint}
                  onPress={() => openScreen(routeName)}
                  style={styles.action}
                >
                  <Sprite name={sprite} size={40} />
                  <View>
                    <AppText variant="title">{label}</AppText>
                    <AppText variant="caption">{hint}</AppText>
                  </View>
                </Touchable>
              </Animated.View>
            ))}
          </View>
        </Animated.View>
      )}
      <FloatingButton accessibilityLabel="Actions" isExpanded={isOpen} onPress={toggleMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.gutter,
    backgroundColor: COLORS.backdrop,
  },
  actions: { gap: SPACING.sm },
  action: {
    minWidth: 216,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.background,
    boxShadow: SHADOWS.raised,
  },
});
