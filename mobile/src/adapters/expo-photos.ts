import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoResult, Photos, PhotoSource } from '../ports/photos';

/** Keeps the small print of an A4 delivery note legible. */
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.7;

export const expoPhotos: Photos = {
  addPhoto,
  getPhotoUri: (photoId) => getPhotoFile(photoId).uri,
  hasPhoto: async (photoId) => getPhotoFile(photoId).exists,
  async deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },
  async uploadPhoto({ photoId, url, headers, timeoutMs }) {
    const { status, body } = await getPhotoFile(photoId).upload(url, {
      httpMethod: 'PUT',
      headers: { ...headers, 'Content-Type': 'image/jpeg' },
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status, body };
  },
};

// The system may empty the cache directory at any time, but not the document directory.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), `${photoId}.jpg`);
}

async function addPhoto(source: PhotoSource): Promise<PhotoResult> {
  // The system's library picker needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'permissionDenied' };
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  if (asset === undefined) return { status: 'cancelled' };

  const photoId = randomUUID();
  const jpegFile = await saveDownsizedJpeg(asset.uri);
  getPhotoDirectory().create({ idempotent: true });
  await jpegFile.move(getPhotoFile(photoId));
  return { status: 'stored', photoId };
}

/** Re-encoding also converts HEIC, applies the EXIF orientation and drops the metadata. */
async function saveDownsizedJpeg(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, so the size comes from the decoded image.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_EDGE_PIXELS) {
    context.resize(
      original.width >= original.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS },
    );
  }
  const downsized = await context.renderAsync();
  const result = await downsized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded camera image holds about 50 MB of native memory until it is released.
  [original, downsized, context].forEach((nativeObject) => nativeObject.release());
  return new File(result.uri);
}
