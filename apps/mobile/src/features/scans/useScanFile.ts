import { useState } from 'react';

import {
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_MEGABYTES,
  type PickedDocument,
} from '../../services/DocumentService';
import { useServices } from '../../services/useServices';
import { parseScanCsvWithProgress } from './parseScanCsv';
import type { ParsedScan, ScanFileError } from './parsing/types';

export type ScanFileState =
  | { status: 'empty' }
  | { status: 'reading'; fileName: string; progress: number }
  | { status: 'unreadable'; fileName: string; message: string }
  | { status: 'rejected'; fileName: string; errors: ScanFileError[] }
  | { status: 'parsed'; fileName: string; scan: ParsedScan };

export function useScanFile(): { fileState: ScanFileState; pickFile: () => Promise<void> } {
  const { documents } = useServices();
  const [fileState, setFileState] = useState<ScanFileState>({ status: 'empty' });

  async function readDocument(pickedDocument: PickedDocument): Promise<ScanFileState> {
    const fileName = pickedDocument.name;
    if (pickedDocument.sizeBytes > MAX_DOCUMENT_BYTES) {
      const message = `The file is larger than the limit of ${MAX_DOCUMENT_MEGABYTES} MB. Export fewer samples or wavelengths.`;
      return { status: 'unreadable', fileName, message };
    }
    const showProgress = (progress: number): void => setFileState({ status: 'reading', fileName, progress });
    showProgress(0);
    const text = await pickedDocument.readText().catch(() => null);
    if (text === null) {
      return {
        status: 'unreadable',
        fileName,
        message: 'The file could not be opened. Save it to this phone and try again.',
      };
    }
    const result = await parseScanCsvWithProgress(text, showProgress);
    return result.ok
      ? { status: 'parsed', fileName, scan: result.scan }
      : { status: 'rejected', fileName, errors: result.errors };
  }

  async function pickFile(): Promise<void> {
    const pickedDocument = await documents.pickCsvDocument();
    if (pickedDocument) setFileState(await readDocument(pickedDocument));
  }

  return { fileState, pickFile };
}
