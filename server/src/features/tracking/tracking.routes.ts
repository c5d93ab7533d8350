import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
} from '@fleetbook/domain/common/common.schemas';
import { deliverySchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import {
  locationSharingInputSchema,
  statusChangeInputSchema,
  tripClosureSchema,
} from '@fleetbook/domain/tracking/tracking.schemas';
import { vehicleListQuerySchema, vehicleSchema } from '@fleetbook/domain/tracking/vehicles.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { listDeliveries } from '../deliveries/deliveries.service';
import { photoRoutes } from './photos.routes';
import { pingRoutes } from './pings.routes';
import { recordStatusChange } from './status-changes.service';
import { closeTrip, setLocationSharing, undoArrival } from './trips.service';

export const trackingRoutes: FastifyPluginAsyncZod = async (app) => {
  app.register(pingRoutes);
  app.register(photoRoutes);

  app.get(
    '/v1/vehicles',
    { schema: { querystring: vehicleListQuerySchema, response: { 200: createPageSchema(vehicleSchema) } } },
    // The response schema reduces each delivery to the fields of a vehicle.
    (request) => listDeliveries(getRequestContext(request), { ...request.query, group: 'onTheRoad' }),
  );

  app.post(
    '/v1/deliveries/:id/status-changes',
    { schema: { params: idParamsSchema, body: statusChangeInputSchema, response: { 200: deliverySchema } } },
    (request) => recordStatusChange(getRequestContext(request), request.params.id, request.body),
  );

  app.post(
    '/v1/deliveries/:id/undo-arrival',
    { schema: { params: idParamsSchema, response: { 200: deliverySchema } } },
    (request) => undoArrival(getRequestContext(request), request.params.id),
  );

  app.post(
    '/v1/deliveries/:id/close',
    { schema: { params: idParamsSchema, body: tripClosureSchema, response: { 200: deliverySchema } } },
    (request) => closeTrip(getRequestContext(request), request.params.id, request.body),
  );

  app.put(
    '/v1/deliveries/:id/location-sharing',
    {
      schema: {
        params: idParamsSchema,
        body: locationSharingInputSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    async (request) => {
      await setLocationSharing(getRequestContext(request), request.params.id, request.body);
      return {};
    },
  );
};
