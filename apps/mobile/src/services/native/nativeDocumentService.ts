import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentService } from '../DocumentService';
import { appendFilePart } from './appendFilePart';

export const nativeDocumentService: DocumentService = {
  async pickCsvDocument() {
    // Storage providers disagree on the MIME type of a CSV file, so any filter disables valid files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) return null;

    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      // On iOS, `file.text()` rejects a whole file for one byte that is not UTF-8.
      readText: async () => new TextDecoder().decode(await file.bytes()),
      appendToFormData(formData, fieldName) {
        appendFilePart(formData, fieldName, { uri: file.uri, name: asset.name, type: 'text/csv' });
      },
    };
  },
};
