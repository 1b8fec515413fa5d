import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { nativeSharingService } from './nativeSharingService';

jest.mock('expo-file-system', () => jest.requireActual('expo-file-system'));
jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => btoa('png bytes')) }));

async function readSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, content: await file.text() };
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    await file.write(html);
    return { uri: file.uri };
  });
});

it('shares the latest PDF under the requested name', async () => {
  await nativeSharingService.sharePdf({ html: 'first', fileName: 'North slope.pdf' });
  await nativeSharingService.sharePdf({ html: 'second', fileName: 'North slope.pdf' });

  expect(await readSharedFile()).toEqual({
    name: 'North-slope.pdf',
    mimeType: 'application/pdf',
    content: 'second',
  });
});

it('shares a captured view as a PNG file', async () => {
  await nativeSharingService.shareViewImage({ viewRef: { current: {} }, fileName: 'Report.png' });

  expect(await readSharedFile()).toEqual({ name: 'Report.png', mimeType: 'image/png', content: 'png bytes' });
});

it('shares text as a CSV file whose name contains no path separator', async () => {
  await nativeSharingService.shareCsv({ text: 'a,b', fileName: 'Block 1/2.csv' });

  expect(await readSharedFile()).toEqual({ name: 'Block-1-2.csv', mimeType: 'text/csv', content: 'a,b' });
});

it('captures a view with the iOS method that supports tall views', async () => {
  await nativeSharingService.shareViewImage({ viewRef: { current: null }, fileName: 'Report.png' });

  expect(captureRef.mock.lastCall[1].useRenderInContext).toBe(true);
});
