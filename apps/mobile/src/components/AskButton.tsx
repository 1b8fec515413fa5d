import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '../constants/colors';
import { LAYOUT } from '../constants/layout';
import { RADIUS, SPACING } from '../constants/spacing';
import type { RootStackParamList } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { AppText } from './AppText';
import { Sprite } from './Sprite';
import { Touchable } from './Touchable';

/** The header button that opens the assistant with a unit as its context. */
export function AskButton({ farmId, unitId }: RootStackParamList['Assistant']): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label="Ask"
      accessibilityHint="Opens the assistant"
      onPress={() => navigation.navigate('Assistant', { farmId, unitId })}
      style={styles.button}
    >
      <Sprite name="assistant" size={24} />
      <AppText variant="label" color="primary" maxFontSizeMultiplier={LAYOUT.maxCompactFontScale}>
        Ask
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.surface,
  },
});
