import { emptyResponseSchema, idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import { deliverySchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import {
  locationSharingInputSchema,
  statusChangeInputSchema,
  tripClosureSchema,
} from '@fleetbook/domain/tracking/tracking.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { recordStatusChange } from './status-changes.service';
import { closeTrip, setLocationSharing, undoArrival } from './trips.service';

export const trackingRoutes: FastifyPluginAsyncZod = async (app) => {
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
