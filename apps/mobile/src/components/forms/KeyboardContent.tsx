import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/spacing';
import { ScreenFooter } from '../ScreenFooter';
import { useContentPadding } from '../useContentPadding';
import { useLayoutSize } from '../useLayoutSize';

/** Space below the caret for the rest of the input and its error message. */
const CARET_CLEARANCE = 48;

interface KeyboardContentProps {
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolls the focused input into view, and keeps `footer` above the keyboard. */
export function KeyboardContent({ footer, children }: KeyboardContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = useContentPadding();
  const { height: footerHeight, onLayout } = useLayoutSize();

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={onLayout}>
          <ScreenFooter>{footer}</ScreenFooter>
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
