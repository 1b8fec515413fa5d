import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppButton } from '../../../components/AppButton';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FieldRow } from '../../../components/forms/FieldRow';
import { Notice } from '../../../components/Notice';
import { SPACING } from '../../../constants/spacing';
import type { PhotoPickResult } from '../../../services/PhotoService';
import { useServices } from '../../../services/useServices';
import { MAX_PHOTO_COUNT } from '../scoutingFormSchema';
import { PhotoGrid } from './PhotoGrid';

interface PhotosFieldProps {
  photoUrls: readonly string[];
  /** True from opening a picker until its photos are resized and stored. */
  isAdding: boolean;
  onChangeIsAdding: (isAdding: boolean) => void;
  onAdd: (localUris: readonly string[]) => void;
  onRemove: (photoUrl: string) => void;
}

export function PhotosField({
  photoUrls,
  isAdding,
  onChangeIsAdding,
  onAdd,
  onRemove,
}: PhotosFieldProps): ReactNode {
  const { photos, linking, crashReporter } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const remainingCount = MAX_PHOTO_COUNT - photoUrls.length;

  function pickFromLibrary(): Promise<PhotoPickResult> {
    return photos.pickPhotos(remainingCount);
  }

  async function takePhoto(): Promise<PhotoPickResult> {
    const result = await photos.takePhoto();
    setIsCameraDenied(result.status === 'denied');
    return result.status === 'denied' ? pickFromLibrary() : result;
  }

  async function addPhotos(openPicker: () => Promise<PhotoPickResult>): Promise<void> {
    Keyboard.dismiss();
    setErrorMessage(undefined);
    onChangeIsAdding(true);
    try {
      const result = await openPicker();
      if (result.status === 'picked') onAdd(result.uris);
    } catch (error) {
      crashReporter.reportError(error);
      setErrorMessage('That photo could not be added. Try another, or free up space on this phone.');
    } finally {
      onChangeIsAdding(false);
    }
  }

  const buttonProps = { variant: 'secondary', isCompact: true, isDisabled: isAdding } as const;
  return (
    <FieldFrame label={`Photos (${photoUrls.length} of ${MAX_PHOTO_COUNT})`} errorMessage={errorMessage}>
      <View style={styles.content}>
        <PhotoGrid photoUrls={photoUrls} onRemove={onRemove} />
        {remainingCount > 0 && (
          <FieldRow>
            <AppButton
              {...buttonProps}
              glyph="camera-outline"
              label="Camera"
              onPress={() => addPhotos(takePhoto)}
            />
            <AppButton
              {...buttonProps}
              glyph="image-outline"
              label="Library"
              onPress={() => addPhotos(pickFromLibrary)}
            />
          </FieldRow>
        )}
        {isCameraDenied && (
          <Notice
            tone="medium"
            glyph="camera-off-outline"
            title="Camera access is off"
            message="You can still add photos from your library."
            action={{ label: 'Open settings', onPress: () => linking.openSettings() }}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
