import { createLocalPhotoUri, getLocalPhotoId, isLocalPhotoUri } from '../../src/services/localPhotoUri';
import {
  MAX_PHOTO_EDGE_PX,
  PHOTO_JPEG_QUALITY,
  type PhotoPickResult,
  type PhotoService,
} from '../../src/services/PhotoService';
import { pickBrowserFiles } from './pickBrowserFiles';

const CACHE_NAME = 'photos';
/** Set this localStorage key to `denied` to preview a refused camera permission. */
const CAMERA_PERMISSION_KEY = 'preview.cameraPermission';

function getCacheKey(localUri: string): string {
  return `/local-photos/${getLocalPhotoId(localUri)}`;
}

async function storePhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });

  const localUri = createLocalPhotoUri(crypto.randomUUID());
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(localUri), new Response(blob));
  return localUri;
}

async function pickPhotos(maxCount: number): Promise<PhotoPickResult> {
  const files = await pickBrowserFiles('image/*', maxCount > 1);
  if (files.length === 0) {
    return { status: 'cancelled' };
  }
  return { status: 'picked', uris: await Promise.all(files.slice(0, maxCount).map(storePhoto)) };
}

async function readPhoto(uri: string, token = ''): Promise<Blob> {
  const response = isLocalPhotoUri(uri)
    ? await caches.match(getCacheKey(uri))
    : await fetch(uri, { headers: { Authorization: `Bearer ${token}` } });
  if (!response?.ok) {
    throw new Error(`Photo ${uri} is unreadable: status ${response?.status}`);
  }
  return response.blob();
}

/** Keeps photos in the browser's Cache Storage. The camera is the file chooser. */
export function createPreviewPhotoService(): PhotoService {
  // An <img> element cannot send the bearer header, so photos are displayed through object URLs.
  const objectUrls = new Map<string, string>();

  return {
    takePhoto: async () =>
      localStorage.getItem(CAMERA_PERMISSION_KEY) === 'denied' ? { status: 'denied' } : pickPhotos(1),
    pickPhotos,
    hasPhoto: async (localUri) => (await caches.match(getCacheKey(localUri))) !== undefined,
    async appendToFormData(formData, fieldName, localUri) {
      formData.append(fieldName, await readPhoto(localUri), 'photo.jpg');
    },
    async deletePhoto(localUri) {
      const cache = await caches.open(CACHE_NAME);
      await cache.delete(getCacheKey(localUri));
    },
    async deleteAllPhotos() {
      objectUrls.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
      objectUrls.clear();
      await caches.delete(CACHE_NAME);
    },
    async getImageSource(uri, token) {
      const objectUrl = objectUrls.get(uri) ?? URL.createObjectURL(await readPhoto(uri, token));
      objectUrls.set(uri, objectUrl);
      return { uri: objectUrl };
    },
  };
}
