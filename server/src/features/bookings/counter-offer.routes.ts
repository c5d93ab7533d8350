import { bookingSchema } from '@fleetbook/domain/bookings/bookings.schemas';
import { counterOfferInputSchema } from '@fleetbook/domain/bookings/counter-offer';
import { idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { acceptCounterOffer, createCounterOffer, declineCounterOffer } from './counter-offer.service';

export const counterOfferRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/v1/bookings/:id/counter-offer',
    { schema: { params: idParamsSchema, body: counterOfferInputSchema, response: { 200: bookingSchema } } },
    (request) => createCounterOffer(getRequestContext(request), request.params.id, request.body),
  );

  app.post(
    '/v1/bookings/:id/counter-offer/accept',
    { schema: { params: idParamsSchema, response: { 200: bookingSchema } } },
    (request) => acceptCounterOffer(getRequestContext(request), request.params.id),
  );

  app.post(
    '/v1/bookings/:id/counter-offer/decline',
    { schema: { params: idParamsSchema, response: { 200: bookingSchema } } },
    (request) => declineCounterOffer(getRequestContext(request), request.params.id),
  );
};
