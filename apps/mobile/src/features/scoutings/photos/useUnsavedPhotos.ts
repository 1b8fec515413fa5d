import { useEffect, useState } from 'react';

import { useServices } from '../../../services/useServices';

interface UnsavedPhotos {
  trackPhotos: (localUris: readonly string[]) => void;
  /** Transfers the files to the sync, which deletes them after their upload. */
  keepPhotos: (photoUrls: readonly string[]) => void;
}

/** When the form unmounts, deletes the files of the photos that were picked but not saved. */
export function useUnsavedPhotos(): UnsavedPhotos {
  const { photos } = useServices();
  const [unsavedUris] = useState(() => new Set<string>());

  useEffect(
    () => () => unsavedUris.forEach((localUri) => void photos.deletePhoto(localUri)),
    [photos, unsavedUris],
  );

  return {
    trackPhotos: (localUris) => localUris.forEach((localUri) => unsavedUris.add(localUri)),
    keepPhotos: (photoUrls) => photoUrls.forEach((photoUrl) => unsavedUris.delete(photoUrl)),
  };
}
