import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApiCredentials } from '../../../api/useApiCredentials';
import { AppText } from '../../../components/AppText';
import { Glyph } from '../../../components/Glyph';
import { COLORS } from '../../../constants/colors';
import { isLocalPhotoUri } from '../../../services/localPhotoUri';
import { useServices } from '../../../services/useServices';
import { useIsOnline } from '../../../sync/DataContext';

interface ScoutingPhotoProps {
  /** A local photo URI, or a path of the API. */
  photoUrl: string;
  contentFit: 'cover' | 'contain';
}

function PhotoImage({
  photoUrl,
  contentFit,
  isOnline,
}: ScoutingPhotoProps & { isOnline: boolean }): ReactNode {
  const { photos } = useServices();
  const { baseUrl, token } = useApiCredentials();
  const [hasLoadError, setHasLoadError] = useState(false);
  const { data: source, isError } = useQuery({
    queryKey: ['photoSource', photoUrl],
    queryFn: () => photos.getImageSource(isLocalPhotoUri(photoUrl) ? photoUrl : baseUrl + photoUrl, token),
    staleTime: Infinity,
  });

  if (isError || hasLoadError) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Glyph name={isOnline ? 'image-off-outline' : 'wifi-off'} color="secondary" />
        <AppText variant="caption" align="center">
          {isOnline ? 'Could not load' : 'Loads when online'}
        </AppText>
      </View>
    );
  }
  return (
    <Image
      testID="scouting-photo"
      source={source}
      contentFit={contentFit}
      onError={() => setHasLoadError(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent. A photo that failed to load is tried again when connectivity changes. */
export function ScoutingPhoto(props: ScoutingPhotoProps): ReactNode {
  const isOnline = useIsOnline();
  return <PhotoImage key={String(isOnline)} {...props} isOnline={isOnline} />;
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.track },
});
