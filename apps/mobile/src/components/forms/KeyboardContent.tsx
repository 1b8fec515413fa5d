import { useCallback, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/spacing';
import { ScreenFooter } from '../ScreenFooter';
import { useContentPadding } from '../useContentPadding';
import { useLayoutSize } from '../useLayoutSize';
import { ScrollToFieldContext, type ScrollToField } from './ScrollToFieldContext';

/** Space below the caret for the rest of the input and its error message. */
const CARET_CLEARANCE = 48;

interface KeyboardContentProps {
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolls the focused field into view, and keeps `footer` above the keyboard. */
export function KeyboardContent({ footer, children }: KeyboardContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = useContentPadding();
  const { height: footerHeight, onLayout } = useLayoutSize();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  const scrollToField = useCallback<ScrollToField>((fieldView) => {
    if (!contentRef.current) return;
    fieldView.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }, []);

  return (
    <ScrollToFieldContext value={scrollToField}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - insets.bottom + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={onLayout}>
          <ScreenFooter>{footer}</ScreenFooter>
        </View>
      </KeyboardStickyView>
    </ScrollToFieldContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
