import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
} from '@fleetbook/domain/common/common.schemas';
import {
  deliveryCountsSchema,
  deliveryInputSchema,
  deliveryListQuerySchema,
  deliverySchema,
  deliveryUpdateSchema,
  repeatInputSchema,
} from '@fleetbook/domain/deliveries/deliveries.schemas';
import { stopSchema } from '@fleetbook/domain/deliveries/stops.schemas';
import { placeQuerySchema } from '@fleetbook/domain/places/places.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import {
  cancelDelivery,
  createDelivery,
  deleteDelivery,
  getDelivery,
  getDeliveryCounts,
  listDeliveries,
  updateDelivery,
} from './deliveries.service';
import { listEarlierStops, repeatDelivery } from './reuse.service';

export const deliveryRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/deliveries',
    { schema: { querystring: deliveryListQuerySchema, response: { 200: createPageSchema(deliverySchema) } } },
    (request) => listDeliveries(getRequestContext(request), request.query),
  );

  app.get(
    '/v1/deliveries/:id',
    { schema: { params: idParamsSchema, response: { 200: deliverySchema } } },
    (request) => getDelivery(getRequestContext(request), request.params.id),
  );

  app.post(
    '/v1/deliveries',
    { schema: { body: deliveryInputSchema, response: { 200: deliverySchema } } },
    (request) => createDelivery(getRequestContext(request), request.body),
  );

  app.patch(
    '/v1/deliveries/:id',
    { schema: { params: idParamsSchema, body: deliveryUpdateSchema, response: { 200: deliverySchema } } },
    (request) => updateDelivery(getRequestContext(request), request.params.id, request.body),
  );

  app.delete(
    '/v1/deliveries/:id',
    { schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } } },
    async (request) => {
      await deleteDelivery(getRequestContext(request), request.params.id);
      return {};
    },
  );

  app.post(
    '/v1/deliveries/:id/cancel',
    { schema: { params: idParamsSchema, response: { 200: deliverySchema } } },
    (request) => cancelDelivery(getRequestContext(request), request.params.id),
  );

  app.get('/v1/delivery-counts', { schema: { response: { 200: deliveryCountsSchema } } }, (request) =>
    getDeliveryCounts(getRequestContext(request)),
  );

  app.post(
    '/v1/deliveries/:id/repeats',
    { schema: { params: idParamsSchema, body: repeatInputSchema, response: { 200: deliverySchema } } },
    (request) => repeatDelivery(getRequestContext(request), request.params.id, request.body),
  );

  app.get(
    '/v1/earlier-stops',
    { schema: { querystring: placeQuerySchema, response: { 200: createPageSchema(stopSchema) } } },
    (request) => listEarlierStops(getRequestContext(request), request.query),
  );
};
