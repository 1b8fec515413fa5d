import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { getAuthorizationHeaders } from '../../api/createApiClient';
import { createLocalPhotoUri, getLocalPhotoId, isLocalPhotoUri } from '../localPhotoUri';
import {
  MAX_PHOTO_EDGE_PX,
  PHOTO_JPEG_QUALITY,
  type PhotoPickResult,
  type PhotoService,
} from '../PhotoService';
import { appendFilePart } from './appendFilePart';

const PHOTO_DIRECTORY_NAME = 'photos';

function getPhotoFile(localUri: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, `${getLocalPhotoId(localUri)}.jpg`);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Moves a resized copy out of the cache directory, which the system may clear before the upload. */
async function storePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_EDGE_PX,
    maxHeight: MAX_PHOTO_EDGE_PX,
  });
  const image = await context.renderAsync();
  const resizedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  image.release();
  context.release();

  const localUri = createLocalPhotoUri(randomUUID());
  const photoFile = getPhotoFile(localUri);
  photoFile.parentDirectory.create({ idempotent: true, intermediates: true });
  await new File(resizedImage.uri).move(photoFile);
  return localUri;
}

async function storePickedPhotos(result: ImagePickerResult, maxCount: number): Promise<PhotoPickResult> {
  if (result.canceled) return { status: 'cancelled' };
  // The file chooser of Android versions without a photo picker ignores `selectionLimit`.
  const assets = result.assets.slice(0, maxCount);
  return { status: 'picked', uris: await Promise.all(assets.map(({ uri }) => storePhoto(uri))) };
}

export const nativePhotoService: PhotoService = {
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    return storePickedPhotos(await launchCameraAsync({ mediaTypes: 'images' }), 1);
  },
  async pickPhotos(maxCount) {
    // The system photo picker needs no permission.
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return storePickedPhotos(result, maxCount);
  },
  hasPhoto: (localUri) => Promise.resolve(getPhotoFile(localUri).exists),
  appendToFormData(formData, fieldName, localUri) {
    const { uri, name } = getPhotoFile(localUri);
    appendFilePart(formData, fieldName, { uri, name, type: 'image/jpeg' });
    return Promise.resolve();
  },
  deletePhoto(localUri) {
    deleteIfExists(getPhotoFile(localUri));
    return Promise.resolve();
  },
  async deleteAllPhotos() {
    deleteIfExists(new Directory(Paths.document, PHOTO_DIRECTORY_NAME));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
  getImageSource: (uri, token) =>
    Promise.resolve(
      isLocalPhotoUri(uri)
        ? { uri: getPhotoFile(uri).uri }
        : { uri, headers: getAuthorizationHeaders(token) },
    ),
};
