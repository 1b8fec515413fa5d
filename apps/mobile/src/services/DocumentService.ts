/** The limit of a scan file and of a station history file. */
export const MAX_DOCUMENT_MEGABYTES = 50;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MEGABYTES * 1024 * 1024;

export interface PickedDocument {
  name: string;
  /** Known without reading the content. */
  sizeBytes: number;
  /** Decodes the whole file as UTF-8. */
  readText(): Promise<string>;
  /** Appends the file as a multipart file part. Send `formData` with axios. */
  appendToFormData(formData: FormData, fieldName: string): void;
}

export interface DocumentService {
  /** Resolves to null when the user cancels. */
  pickCsvDocument(): Promise<PickedDocument | null>;
}
