import { createPageSchema } from '@fleetbook/domain/common/common.schemas';
import { placeQuerySchema, placeSchema } from '@fleetbook/domain/places/places.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const placeRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/places',
    {
      config: { access: 'session' },
      schema: { querystring: placeQuerySchema, response: { 200: createPageSchema(placeSchema) } },
    },
    async (request) => ({
      items: await app.context.geocoder.searchPlaces(request.query.query),
      nextCursor: null,
    }),
  );
};
