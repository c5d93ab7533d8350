import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';

import { getPhotoPath } from '../../features/tracking/tracking.api';
import type { Photos } from '../../ports/photos';
import { type ApiClient, createApiClient } from '../api-client';
import { MissingPhotoError } from './refusal';

const UPLOAD_TIMEOUT_MS = 120_000;

/** The system streams the file; the API client interprets the answer, so a captive portal's 200 is no success. */
export async function uploadPhoto(
  client: ApiClient,
  photos: Photos,
  { deliveryId, photoId }: { deliveryId: string; photoId: string },
): Promise<void> {
  if (!(await photos.hasPhoto(photoId)))
    throw new MissingPhotoError(`Cannot find the file of photo ${photoId}`);

  async function sendFile(url: string): Promise<Response> {
    const headers = { Authorization: `Bearer ${await client.getToken()}` };
    const { status, body } = await photos.uploadPhoto({
      photoId,
      url,
      headers,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
    return new Response(body, { status });
  }

  await createApiClient({ ...client, fetch: sendFile }).send({
    method: 'PUT',
    path: getPhotoPath(deliveryId, photoId),
    responseSchema: emptyResponseSchema,
  });
}
