import { expoPhotos } from '@fleetbook/mobile/src/adapters/expo-photos';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function mockLibraryImage(size) {
  const jpegFile = new File(Paths.cache, `${crypto.randomUUID()}.jpg`);
  jpegFile.write('jpeg');
  const image = { ...size, saveAsync: async () => ({ uri: jpegFile.uri }), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///original.heic' }] });
  return context;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 800, height: 600 }, []],
])('limits the longer edge of %j to 2048 pixels', async (size, expectedResizeCalls) => {
  const context = mockLibraryImage(size);

  await expoPhotos.addPhoto('library');

  expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
});

test('keeps the photo in the document directory', async () => {
  mockLibraryImage({ width: 800, height: 600 });

  const { photoId } = await expoPhotos.addPhoto('library');

  expect(new File(Paths.document, 'photos', `${photoId}.jpg`).exists).toBe(true);
});

test('reports a refused camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPhotos.addPhoto('camera')).toEqual({ status: 'permissionDenied' });
});

test('reports a closed picker as cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotos.addPhoto('library')).toEqual({ status: 'cancelled' });
});

test('deletes a missing photo without an error', async () => {
  await expect(expoPhotos.deletePhoto('missing')).resolves.toBeUndefined();
});

test('uploads a JPEG by PUT with the given headers', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 413, body: 'Too large' });
  const headers = { Authorization: 'Bearer token' };

  await expoPhotos.uploadPhoto({ photoId: 'p1', url: 'https://fleetbook.example/p1', headers, timeoutMs: 1 });

  expect(upload).toHaveBeenCalledWith('https://fleetbook.example/p1', {
    httpMethod: 'PUT',
    headers: { Authorization: 'Bearer token', 'Content-Type': 'image/jpeg' },
    signal: expect.anything(),
  });
});
