import type { AppDependencies } from '@fleetbook/mobile/src/ports/dependencies';
import type { PhotoResult, Photos } from '@fleetbook/mobile/src/ports/photos';

/** An 8 × 8 pixel JPEG. */
const SMALL_JPEG_BASE64 =
  '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABAX/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCoAnlv/9k=';

export interface FakePhotos extends Photos {
  /** Base64 JPEG content by photo id. Delete an entry to simulate a lost file. */
  files: Map<string, string>;
  /** What `addPhoto` resolves with. */
  resultStatus: PhotoResult['status'];
}

interface FakePhotosOptions {
  fetch: AppDependencies['fetch'];
  files?: Map<string, string>;
  captureJpegBase64?: () => string;
}

export function createFakePhotos({
  fetch,
  files = new Map(),
  captureJpegBase64 = () => SMALL_JPEG_BASE64,
}: FakePhotosOptions): FakePhotos {
  const photos: FakePhotos = {
    files,
    resultStatus: 'stored',
    async addPhoto() {
      if (photos.resultStatus !== 'stored') return { status: photos.resultStatus };
      const photoId = crypto.randomUUID();
      files.set(photoId, captureJpegBase64());
      return { status: 'stored', photoId };
    },
    getPhotoUri: (photoId) => `data:image/jpeg;base64,${files.get(photoId) ?? ''}`,
    hasPhoto: async (photoId) => files.has(photoId),
    deletePhoto: async (photoId) => void files.delete(photoId),
    async uploadPhoto({ photoId, url, headers, timeoutMs }) {
      const base64 = files.get(photoId);
      if (base64 === undefined) throw new Error(`Cannot find the file of photo ${photoId}`);
      const response = await fetch(url, {
        method: 'PUT',
        headers: { ...headers, 'Content-Type': 'image/jpeg' },
        body: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { status: response.status, body: await response.text() };
    },
  };
  return photos;
}
