import { createPageSchema, idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import { listedTruckSchema, truckDetailSchema } from '@fleetbook/domain/fleet/schedule.schemas';
import {
  truckInputSchema,
  truckListQuerySchema,
  truckSchema,
  truckUpdateSchema,
} from '@fleetbook/domain/fleet/trucks.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { createTruck, getTruck, listTrucks, updateTruck } from './trucks.service';

export const truckRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/trucks',
    { schema: { querystring: truckListQuerySchema, response: { 200: createPageSchema(listedTruckSchema) } } },
    (request) => listTrucks(getRequestContext(request), request.query),
  );

  app.get(
    '/v1/trucks/:id',
    { schema: { params: idParamsSchema, response: { 200: truckDetailSchema } } },
    (request) => getTruck(getRequestContext(request), request.params.id),
  );

  app.post('/v1/trucks', { schema: { body: truckInputSchema, response: { 200: truckSchema } } }, (request) =>
    createTruck(getRequestContext(request), request.body),
  );

  app.patch(
    '/v1/trucks/:id',
    { schema: { params: idParamsSchema, body: truckUpdateSchema, response: { 200: truckSchema } } },
    (request) => updateTruck(getRequestContext(request), request.params.id, request.body),
  );
};
