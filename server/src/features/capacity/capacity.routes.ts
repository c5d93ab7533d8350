import { capacityQuerySchema, offerSchema } from '@fleetbook/domain/capacity/capacity.schemas';
import { capacityAlertSchema, capacityHintsSchema } from '@fleetbook/domain/capacity/hints.schemas';
import { createPageSchema, idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import { deliverySchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { setCapacityAlert } from './capacity-alerts.service';
import { searchCapacity } from './capacity.service';
import { getCapacityHints } from './hints.service';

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

  app.get(
    '/v1/deliveries/:id/capacity-hints',
    { schema: { params: idParamsSchema, response: { 200: capacityHintsSchema } } },
    (request) => getCapacityHints(getRequestContext(request), request.params.id),
  );

  app.put(
    '/v1/deliveries/:id/capacity-alert',
    { schema: { params: idParamsSchema, body: capacityAlertSchema, response: { 200: deliverySchema } } },
    (request) => setCapacityAlert(getRequestContext(request), request.params.id, request.body),
  );
};
