import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { nativeDocumentService } from './nativeDocumentService';

jest.mock('expo-file-system', () => jest.requireActual('expo-file-system'));
jest.mock('expo-document-picker');

async function pickDocument(content) {
  const file = new File(Paths.cache, 'picked.csv');
  await file.write(content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'Scan 1.csv', uri: file.uri }] });
  return nativeDocumentService.pickCsvDocument();
}

it('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentService.pickCsvDocument()).toBeNull();
});

it('reports the size when the storage provider omits it', async () => {
  expect(await pickDocument('a,b\n')).toMatchObject({ name: 'Scan 1.csv', sizeBytes: 4 });
});

it('decodes UTF-8', async () => {
  const pickedDocument = await pickDocument('19 °C');

  expect(await pickedDocument.readText()).toBe('19 °C');
});

it('replaces a byte that is not UTF-8 instead of rejecting the file', async () => {
  const pickedDocument = await pickDocument(new Uint8Array([0xb0, 0x43, 0x2c, 0x31]));

  expect(await pickedDocument.readText()).toBe('\ufffdC,1');
});
