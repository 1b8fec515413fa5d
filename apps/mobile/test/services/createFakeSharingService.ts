import type { SharingService } from '../../src/services/SharingService';

interface SharedFile {
  fileName: string;
  /** The HTML of a PDF or the text of a CSV; null for an image. */
  content: string | null;
}

export interface FakeSharingService extends SharingService {
  sharedFiles: SharedFile[];
}

export function createFakeSharingService(): FakeSharingService {
  const sharedFiles: SharedFile[] = [];

  async function recordFile(fileName: string, content: string | null): Promise<void> {
    sharedFiles.push({ fileName, content });
  }

  return {
    sharedFiles,
    sharePdf: ({ html, fileName }) => recordFile(fileName, html),
    shareViewImage: ({ fileName }) => recordFile(fileName, null),
    shareCsv: ({ text, fileName }) => recordFile(fileName, text),
  };
}
