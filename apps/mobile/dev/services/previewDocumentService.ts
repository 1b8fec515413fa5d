import type { DocumentService } from '../../src/services/DocumentService';
import { pickBrowserFiles } from './pickBrowserFiles';

export const previewDocumentService: DocumentService = {
  async pickCsvDocument() {
    const [file] = await pickBrowserFiles('.csv,.tsv,.txt');
    if (file === undefined) {
      return null;
    }
    return {
      name: file.name,
      sizeBytes: file.size,
      readText: () => file.text(),
      appendToFormData: (formData, fieldName) => formData.append(fieldName, file),
    };
  },
};
