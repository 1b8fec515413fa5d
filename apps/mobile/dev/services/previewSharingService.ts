import html2canvas from 'html2canvas-pro';

import { sanitizeFileName } from '../../src/services/sanitizeFileName';
import type { SharingService } from '../../src/services/SharingService';

function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: sanitizeFileName(fileName) }).click();
}

function downloadText(text: string, fileName: string): Promise<void> {
  downloadUrl(URL.createObjectURL(new Blob([text])), fileName);
  return Promise.resolve();
}

/** Sharing is a download. A page cannot write a PDF, so the HTML that the phone would print is downloaded. */
export const previewSharingService: SharingService = {
  sharePdf: ({ html, fileName }) => downloadText(html, fileName.replace(/\.pdf$/, '.html')),
  async shareViewImage({ viewRef, fileName }) {
    if (!(viewRef.current instanceof HTMLElement)) throw new Error('viewRef is not attached to an element');
    const canvas = await html2canvas(viewRef.current, { scale: 2, logging: false });
    downloadUrl(canvas.toDataURL('image/png'), fileName);
  },
  shareCsv: ({ text, fileName }) => downloadText(text, fileName),
};
