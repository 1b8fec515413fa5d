// Records store this scheme instead of a file path, because iOS moves the document directory on app updates.
const LOCAL_PHOTO_PREFIX = 'local-photo:';

export function createLocalPhotoUri(photoId: string): string {
  return LOCAL_PHOTO_PREFIX + photoId;
}

export function isLocalPhotoUri(uri: string): boolean {
  return uri.startsWith(LOCAL_PHOTO_PREFIX);
}

/** Returns the photo's UUID, which is also its idempotency key for the upload. */
export function getLocalPhotoId(localUri: string): string {
  return localUri.slice(LOCAL_PHOTO_PREFIX.length);
}
