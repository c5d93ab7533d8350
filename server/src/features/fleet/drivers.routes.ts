import { createPageSchema, idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import {
  driverInputSchema,
  driverListQuerySchema,
  driverSchema,
  driverUpdateSchema,
} from '@fleetbook/domain/fleet/drivers.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { createDriver, getDriver, listDrivers, updateDriver } from './drivers.service';

export const driverRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/drivers',
    { schema: { querystring: driverListQuerySchema, response: { 200: createPageSchema(driverSchema) } } },
    (request) => listDrivers(getRequestContext(request), request.query),
  );

  app.get(
    '/v1/drivers/:id',
    { schema: { params: idParamsSchema, response: { 200: driverSchema } } },
    (request) => getDriver(getRequestContext(request), request.params.id),
  );

  app.post(
    '/v1/drivers',
    { schema: { body: driverInputSchema, response: { 200: driverSchema } } },
    (request) => createDriver(getRequestContext(request), request.body),
  );

  app.patch(
    '/v1/drivers/:id',
    { schema: { params: idParamsSchema, body: driverUpdateSchema, response: { 200: driverSchema } } },
    (request) => updateDriver(getRequestContext(request), request.params.id, request.body),
  );
};
