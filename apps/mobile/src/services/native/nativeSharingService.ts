import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { sanitizeFileName } from '../sanitizeFileName';
import type { SharingService } from '../SharingService';

const A4_PAGE_SIZE_PT = { width: 595, height: 842 };
/** Applies to iOS only; Android takes its margins from the document's `@page` rule. */
const PAGE_MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };

function getExportFile(fileName: string): File {
  return new File(Paths.cache, sanitizeFileName(fileName));
}

export const nativeSharingService: SharingService = {
  async sharePdf({ html, fileName }) {
    const pdf = await printToFileAsync({ html, ...A4_PAGE_SIZE_PT, margins: PAGE_MARGINS_PT });
    const file = getExportFile(fileName);
    await new File(pdf.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareViewImage({ viewRef, fileName }) {
    const pngBase64 = await captureRef(viewRef, {
      format: 'png',
      // The `tmpfile` result has a random name, and on iOS it is a bare path outside the cache directory.
      result: 'base64',
      // The default method of iOS returns a blank image for a view that is several screens tall.
      useRenderInContext: true,
    });
    const file = getExportFile(fileName);
    await file.write(pngBase64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async shareCsv({ text, fileName }) {
    const file = getExportFile(fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
