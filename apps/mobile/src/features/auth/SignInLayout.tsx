import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '../../components/AppText';
import { Scene } from '../../components/Scene';
import { Sprite } from '../../components/Sprite';
import { useContentPadding } from '../../components/useContentPadding';
import { COLORS } from '../../constants/colors';
import { LAYOUT } from '../../constants/layout';
import { RADIUS, SPACING } from '../../constants/spacing';

const MIN_SCENE_HEIGHT = 96;
const MAX_SCENE_HEIGHT = 244;
/** The scene shrinks to leave this height for the form. */
const FORM_HEIGHT = 540;
/** Keeps the sign-in button above the keyboard while the password is typed. */
const KEYBOARD_CLEARANCE = 140;

/** The vineyard scene and the brand above the sign-in form. */
export function SignInLayout({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  const padding = useContentPadding();
  const sceneHeight = Math.max(MIN_SCENE_HEIGHT, Math.min(MAX_SCENE_HEIGHT, height - FORM_HEIGHT));

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
    >
      <Scene height={sceneHeight} />
      <View style={[styles.sheet, padding]}>
        <View style={styles.brand}>
          <Sprite name="logo" size={64} />
          <AppText
            role="heading"
            variant="score"
            color="primary"
            maxFontSizeMultiplier={LAYOUT.maxCompactFontScale}
          >
            RowRose
          </AppText>
          <AppText color="secondary" align="center">
            Spray only when the risk is real.
          </AppText>
        </View>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  sheet: {
    gap: SPACING.md,
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: COLORS.background,
  },
  brand: { alignItems: 'center', gap: SPACING.xxs, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});
