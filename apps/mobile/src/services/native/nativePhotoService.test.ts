import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { nativePhotoService } from './nativePhotoService';

jest.mock('expo-file-system', () => jest.requireActual('expo-file-system'));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_ASSET = { uri: 'file:///picker/leaf.heic' };

async function saveResizedImage() {
  const file = new File(Paths.cache, `${Math.random()}.jpg`);
  await file.write('resized');
  return { uri: file.uri };
}

async function takePhotoUri() {
  const { uris } = await nativePhotoService.takePhoto();
  return uris[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [PICKED_ASSET] });
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => ({ saveAsync: saveResizedImage, release: jest.fn() }),
    release: jest.fn(),
  });
});

it('reports a denied camera without launching it', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativePhotoService.takePhoto()).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a cancelled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoService.pickPhotos(3)).toEqual({ status: 'cancelled' });
});

it('stores the resized copy in the document directory', async () => {
  const { uri } = await nativePhotoService.getImageSource(await takePhotoUri(), 'token');

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PICKED_ASSET.uri, {
    maxWidth: 2048,
    maxHeight: 2048,
  });
  expect(uri).toMatch(/\/document\/photos\/[\da-f-]{36}\.jpg$/);
  expect(await new File(uri).text()).toBe('resized');
});

it('keeps at most maxCount photos when the picker ignores the limit', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: Array(5).fill(PICKED_ASSET) });

  expect((await nativePhotoService.pickPhotos(2)).uris).toHaveLength(2);
});

it('appends a file part that refers to the stored photo', async () => {
  const formData = { append: jest.fn() };

  await nativePhotoService.appendToFormData(formData, 'file', await takePhotoUri());

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: expect.stringContaining('/document/photos/'),
    name: expect.stringMatching(/\.jpg$/),
    type: 'image/jpeg',
  });
});

it('deletes a photo idempotently', async () => {
  const localUri = await takePhotoUri();

  await nativePhotoService.deletePhoto(localUri);
  await nativePhotoService.deletePhoto(localUri);

  expect(await nativePhotoService.hasPhoto(localUri)).toBe(false);
});

it('deletes all local photos and the cache of downloaded photos', async () => {
  const localUri = await takePhotoUri();

  await nativePhotoService.deleteAllPhotos();

  expect(await nativePhotoService.hasPhoto(localUri)).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

it('adds the bearer header to the source of an uploaded photo', async () => {
  expect(await nativePhotoService.getImageSource('https://api.rowrose.test/photos/1', 'secret')).toEqual({
    uri: 'https://api.rowrose.test/photos/1',
    headers: { Authorization: 'Bearer secret' },
  });
});
