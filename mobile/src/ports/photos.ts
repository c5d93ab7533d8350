export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
  { status: 'stored'; photoId: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

interface PhotoUpload {
  photoId: string;
  url: string;
  /** `Content-Type: image/jpeg` is added. */
  headers: Record<string, string>;
  timeoutMs: number;
}

interface UploadResponse {
  status: number;
  body: string;
}

/** Downsized, upright JPEG files in durable storage, addressed by a UUID. */
export interface Photos {
  /** Rejects when the image cannot be decoded or stored. */
  addPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  /** For an image component. Do not persist it: the directory changes with each iOS app update. */
  getPhotoUri: (photoId: string) => string;
  hasPhoto: (photoId: string) => Promise<boolean>;
  /** Idempotent. */
  deletePhoto: (photoId: string) => Promise<void>;
  /** Sends the file as the body of a PUT. Resolves for any HTTP status; rejects on no response or a timeout. */
  uploadPhoto: (upload: PhotoUpload) => Promise<UploadResponse>;
}
