import { randomUUID } from 'node:crypto';

import { createLocalPhotoUri, isLocalPhotoUri } from '../../src/services/localPhotoUri';
import type { PhotoPickResult, PhotoService } from '../../src/services/PhotoService';

type PickStatus = PhotoPickResult['status'];

export interface FakePhotoService extends PhotoService {
  storedUris: Set<string>;
  cameraStatus: PickStatus;
  libraryStatus: PickStatus;
  /** How many photos the user selects in the library, up to the picker's limit. */
  librarySelectionCount: number;
  /** Stores a photo without a picker and returns its local URI. */
  storePhoto(): string;
}

export function createFakePhotoService(): FakePhotoService {
  function createPickResult(status: PickStatus, photoCount: number): PhotoPickResult {
    return status === 'picked'
      ? { status, uris: Array.from({ length: photoCount }, () => service.storePhoto()) }
      : { status };
  }

  const service: FakePhotoService = {
    storedUris: new Set(),
    cameraStatus: 'picked',
    libraryStatus: 'picked',
    librarySelectionCount: 1,
    storePhoto() {
      const localUri = createLocalPhotoUri(randomUUID());
      service.storedUris.add(localUri);
      return localUri;
    },
    takePhoto: async () => createPickResult(service.cameraStatus, 1),
    pickPhotos: async (maxCount) =>
      createPickResult(service.libraryStatus, Math.min(maxCount, service.librarySelectionCount)),
    hasPhoto: async (localUri) => service.storedUris.has(localUri),
    appendToFormData: async (formData, fieldName, localUri) => formData.append(fieldName, localUri),
    async deletePhoto(localUri) {
      service.storedUris.delete(localUri);
    },
    deleteAllPhotos: async () => service.storedUris.clear(),
    getImageSource: async (uri, token) =>
      isLocalPhotoUri(uri) ? { uri } : { uri, headers: { Authorization: `Bearer ${token}` } },
  };
  return service;
}
