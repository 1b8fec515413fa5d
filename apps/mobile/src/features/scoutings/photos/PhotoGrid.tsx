import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '../../../components/Glyph';
import { Touchable } from '../../../components/Touchable';
import { COLORS } from '../../../constants/colors';
import { LAYOUT } from '../../../constants/layout';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { MAX_PHOTO_COUNT } from '../scoutingFormSchema';
import { PhotoViewer } from './PhotoViewer';
import { ScoutingPhoto } from './ScoutingPhoto';

interface PhotoGridProps {
  photoUrls: readonly string[];
  onRemove?: (photoUrl: string) => void;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ photoUrls, onRemove }: PhotoGridProps): ReactNode {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (photoUrls.length === 0) return null;

  return (
    <View style={styles.grid}>
      {photoUrls.map((photoUrl, index) => (
        <View key={photoUrl} style={styles.cell}>
          <Touchable
            aria-label={`View photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}
            style={styles.thumbnail}
          >
            <ScoutingPhoto photoUrl={photoUrl} contentFit="cover" />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photoUrl)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Glyph name="close" size={18} color="text" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photoUrls={photoUrls}
          index={viewedIndex}
          onChangeIndex={setViewedIndex}
          onDismiss={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  cell: { width: `${100 / MAX_PHOTO_COUNT}%`, paddingHorizontal: SPACING.xs },
  thumbnail: { aspectRatio: 1, overflow: 'hidden', borderRadius: RADIUS.tabs, backgroundColor: COLORS.track },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: COLORS.surface },
});
