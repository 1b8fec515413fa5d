import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { COLORS } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/spacing';
import { AppText } from './AppText';
import { getTitleVariant } from './getTitleVariant';
import { GlyphButton } from './GlyphButton';
import { ScreenFooter } from './ScreenFooter';
import { useContentPadding } from './useContentPadding';
import { useKeyboardDismissal } from './useKeyboardDismissal';

const MAX_HEIGHT_FRACTION = 0.85;
const ENTERING_ANIMATION = FadeInDown.duration(180);

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  footer?: ReactNode;
  scrollViewRef?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onDismiss,
  footer,
  scrollViewRef,
  children,
}: BottomSheetProps): ReactNode {
  const { height } = useWindowDimensions();
  const padding = useContentPadding();
  useKeyboardDismissal(isVisible);
  if (!isVisible) return null;

  return (
    <Portal>
      <Modal
        visible
        testID="sheet"
        overlayAccessibilityLabel="Dismiss"
        onDismiss={onDismiss}
        style={styles.modal}
      >
        <Animated.View
          entering={ENTERING_ANIMATION}
          style={[styles.sheet, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant={getTitleVariant(title)} color="primary" style={styles.title}>
              {title}
            </AppText>
            <GlyphButton glyph="close" accessibilityLabel={`Close ${title}`} onPress={onDismiss} />
          </View>
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, padding]}
          >
            {children}
          </ScrollView>
          {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: COLORS.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingLeft: SPACING.gutter,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  content: { gap: SPACING.sm },
});
