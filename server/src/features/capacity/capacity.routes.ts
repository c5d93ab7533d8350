import { capacityQuerySchema, offerSchema } from '@fleetbook/domain/capacity/capacity.schemas';
import { createPageSchema, idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { searchCapacity } from './capacity.service';

export const capacityRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/deliveries/:id/capacity',
    {
      schema: {
        params: idParamsSchema,
        querystring: capacityQuerySchema,
        response: { 200: createPageSchema(offerSchema) },
      },
    },
    (request) => searchCapacity(getRequestContext(request), request.params.id, request.query),
  );
};
