import { emptyResponseSchema, idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import { ApiError } from '@fleetbook/domain/common/errors';
import {
  MAX_PHOTO_BYTES,
  photoListSchema,
  photoParamsSchema,
} from '@fleetbook/domain/tracking/photos.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { getPhoto, listPhotos, savePhoto } from './photos.service';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export const photoRoutes: FastifyPluginAsyncZod = async (app) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(IMAGE_TYPES, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put(
    '/v1/deliveries/:id/photos/:photoId',
    {
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        description: `The body is the image itself: ${IMAGE_TYPES.join(', ')}.`,
        params: photoParamsSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    async (request) => {
      if (!Buffer.isBuffer(request.body)) throw new ApiError('invalid-photo', 'The request has no body');
      await savePhoto(getRequestContext(request), request.params, request.body);
      return {};
    },
  );

  app.get(
    '/v1/deliveries/:id/photos/:photoId',
    { schema: { params: photoParamsSchema } },
    async (request, reply) => {
      const jpeg = await getPhoto(getRequestContext(request), request.params);
      return reply
        .type('image/jpeg')
        .headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'Authorization' })
        .send(jpeg);
    },
  );

  app.get(
    '/v1/deliveries/:id/photos',
    { schema: { params: idParamsSchema, response: { 200: photoListSchema } } },
    (request) => listPhotos(getRequestContext(request), request.params.id),
  );
};
