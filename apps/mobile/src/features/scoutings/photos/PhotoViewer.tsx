import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { GlyphButton } from '../../../components/GlyphButton';
import { COLORS } from '../../../constants/colors';
import { LAYOUT } from '../../../constants/layout';
import { SPACING } from '../../../constants/spacing';
import { useIsSessionExpired } from '../../../stores/useSessionStore';
import { ScoutingPhoto } from './ScoutingPhoto';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  photoUrls: readonly string[];
  index: number;
  onChangeIndex: (index: number) => void;
  onDismiss: () => void;
}

export function PhotoViewer({ photoUrls, index, onChangeIndex, onDismiss }: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isSessionExpired = useIsSessionExpired();
  const photoUrl = photoUrls[index];
  const photoCount = photoUrls.length;
  // A native modal would stay above the sign-in screen of an expired session.
  if (photoUrl === undefined || isSessionExpired) return null;

  function movePhotoIndex(offset: number): void {
    onChangeIndex((index + offset + photoCount) % photoCount);
  }

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      {/* On Android a modal is a separate native root, which needs its own gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <StatusBar style="light" />
        <View style={styles.bar}>
          <GlyphButton
            glyph="close"
            size={26}
            color="onPrimary"
            accessibilityLabel="Close photo"
            onPress={onDismiss}
          />
        </View>
        <ZoomableView key={photoUrl} onSwipe={movePhotoIndex}>
          <ScoutingPhoto photoUrl={photoUrl} contentFit="contain" />
        </ZoomableView>
        <View style={[styles.bar, styles.pager]}>
          {photoCount > 1 && (
            <>
              <GlyphButton
                glyph="chevron-left"
                size={32}
                color="onPrimary"
                accessibilityLabel="Previous photo"
                onPress={() => movePhotoIndex(-1)}
              />
              <AppText aria-live="polite" variant="title" color="onPrimary">
                {index + 1} of {photoCount}
              </AppText>
              <GlyphButton
                glyph="chevron-right"
                size={32}
                color="onPrimary"
                accessibilityLabel="Next photo"
                onPress={() => movePhotoIndex(1)}
              />
            </>
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.text },
  bar: {
    minHeight: LAYOUT.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  pager: { justifyContent: 'center', gap: SPACING.xl },
});
