import { carrierPreferenceInputSchema, carrierSchema } from '@fleetbook/domain/carriers/carriers.schemas';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@fleetbook/domain/common/common.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { getCarrier, listMarkedCarriers, setCarrierPreference } from './carriers.service';

export const carrierRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/carriers',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(carrierSchema) } } },
    (request) => listMarkedCarriers(getRequestContext(request), request.query),
  );

  app.get(
    '/v1/carriers/:id',
    { schema: { params: idParamsSchema, response: { 200: carrierSchema } } },
    (request) => getCarrier(getRequestContext(request), request.params.id),
  );

  app.put(
    '/v1/carriers/:id/preference',
    {
      schema: {
        params: idParamsSchema,
        body: carrierPreferenceInputSchema,
        response: { 200: carrierSchema },
      },
    },
    (request) => setCarrierPreference(getRequestContext(request), request.params.id, request.body),
  );
};
