import { hasHttpStatus } from '../api/ApiError';
import { getLocalPhotoId, isLocalPhotoUri } from '../services/localPhotoUri';
import { type Mutation, OUTBOX_PHOTO_URIS_SQL } from './outbox';
import { REJECTION_STATUSES, storeRejections } from './rejections';
import type { SyncContext } from './SyncContext';

/** A photo cannot be sent within the default timeout on a weak mobile connection. */
const PHOTO_UPLOAD_TIMEOUT_MS = 120_000;
const PAYLOAD_TOO_LARGE_STATUS = 413;

type UploadResult = { url: string } | { rejectionMessage: string };

export function hasLocalPhotos({ operation, record }: Mutation): boolean {
  return operation === 'upsert' && (record.photoUrls ?? []).some(isLocalPhotoUri);
}

async function uploadPhoto(
  { database, apiClient, photos }: SyncContext,
  localUri: string,
  unitId: string,
): Promise<UploadResult> {
  const [uploadedPhoto] = await database.selectRows<{ url: string }>(
    'SELECT url FROM uploaded_photos WHERE local_uri = ?',
    [localUri],
  );
  if (uploadedPhoto) return uploadedPhoto;
  if (!(await photos.hasPhoto(localUri))) {
    return { rejectionMessage: 'The photo is no longer on this phone.' };
  }

  const formData = new FormData();
  formData.append('id', getLocalPhotoId(localUri));
  formData.append('unitId', unitId);
  await photos.appendToFormData(formData, 'file', localUri);
  try {
    const { data } = await apiClient.postForm<{ url: string }>('/photos', formData, {
      timeout: PHOTO_UPLOAD_TIMEOUT_MS,
    });
    await database.runTransaction((transaction) =>
      transaction.executeStatement('INSERT INTO uploaded_photos (local_uri, url) VALUES (?, ?)', [
        localUri,
        data.url,
      ]),
    );
    return data;
  } catch (error) {
    if (hasHttpStatus(error, [PAYLOAD_TOO_LARGE_STATUS])) {
      return { rejectionMessage: 'The photo is too large.' };
    }
    // A response without an API error code comes from a proxy and is no reason to drop the photo.
    if (hasHttpStatus(error, REJECTION_STATUSES) && error.code !== null) {
      return { rejectionMessage: error.message };
    }
    throw error;
  }
}

/**
 * Uploads the mutation's local photos and returns the mutation with their URLs. A photo that can
 * never be uploaded is omitted and reported, so that the rest of the record still syncs.
 */
export async function uploadPhotos(context: SyncContext, mutation: Mutation): Promise<Mutation> {
  const { mutationId, record } = mutation;
  const photoUrls: string[] = [];
  for (const uri of record.photoUrls ?? []) {
    const result = isLocalPhotoUri(uri) ? await uploadPhoto(context, uri, record.unitId ?? '') : { url: uri };
    if ('url' in result) {
      photoUrls.push(result.url);
      continue;
    }
    await context.database.runTransaction((transaction) =>
      storeRejections(transaction, [{ mutationId, kind: 'photo', message: result.rejectionMessage }]),
    );
  }
  return { ...mutation, record: { ...record, photoUrls } };
}

/** Deletes the files of uploaded photos that no queued mutation references. */
export async function deleteUploadedPhotoFiles({ database, photos }: SyncContext): Promise<void> {
  const rows = await database.selectRows<{ localUri: string }>(
    `SELECT local_uri AS localUri FROM uploaded_photos
     WHERE has_local_file
       AND local_uri NOT IN (${OUTBOX_PHOTO_URIS_SQL})`,
  );
  for (const { localUri } of rows) {
    await photos.deletePhoto(localUri);
    // The row stays, because a form that was open during the upload still saves the local URI.
    await database.runTransaction((transaction) =>
      transaction.executeStatement('UPDATE uploaded_photos SET has_local_file = 0 WHERE local_uri = ?', [
        localUri,
      ]),
    );
  }
}
