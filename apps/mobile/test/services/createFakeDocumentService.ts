import type { DocumentService, PickedDocument } from '../../src/services/DocumentService';

interface FakeDocument {
  name: string;
  text: string;
  sizeBytes?: number;
}

export interface FakeDocumentService extends DocumentService {
  /** The file that the user picks; null means that the user cancels. */
  nextDocument: FakeDocument | null;
  readCount: number;
}

export function createFakeDocumentService(): FakeDocumentService {
  function createPickedDocument({ name, text, sizeBytes }: FakeDocument): PickedDocument {
    return {
      name,
      sizeBytes: sizeBytes ?? new TextEncoder().encode(text).length,
      async readText() {
        service.readCount += 1;
        return text;
      },
      appendToFormData: (formData, fieldName) => formData.append(fieldName, text),
    };
  }

  const service: FakeDocumentService = {
    nextDocument: null,
    readCount: 0,
    pickCsvDocument: async () => service.nextDocument && createPickedDocument(service.nextDocument),
  };
  return service;
}
