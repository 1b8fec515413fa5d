// These keep any photo far below the server's upload limit of 10 MB.
export const MAX_PHOTO_EDGE_PX = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;

export type PhotoPickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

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
