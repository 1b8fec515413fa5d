export const MAX_PHOTO_SIZE_BYTES = 10 * 1024 * 1024;

export type PhotoPickResult =
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'too_large' };

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Picked photos are resized JPEG files that survive a restart until `deletePhoto` removes them. */
export interface PhotoService {
  takePhoto(): Promise<PhotoPickResult>;
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
  hasPhoto(localUri: string): Promise<boolean>;
  /** Appends the photo as a multipart file part. Send `formData` with axios. */
  appendToFormData(formData: FormData, fieldName: string, localUri: string): Promise<void>;
  /** Does nothing if the photo is already deleted. */
  deletePhoto(localUri: string): Promise<void>;
  /** Removes every local photo and the cache of downloaded photos. */
  deleteAllPhotos(): Promise<void>;
  /** Resolves a local URI, or an absolute API URL that requires `token`, to an expo-image source. */
  getImageSource(uri: string, token: string): Promise<PhotoSource>;
}
