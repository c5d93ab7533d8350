import {
  acceptanceSchema,
  assignmentOptionsSchema,
  bookingInputSchema,
  bookingListQuerySchema,
  bookingSchema,
  declineSchema,
  handBackSchema,
  reassignmentSchema,
} from '@fleetbook/domain/bookings/bookings.schemas';
import { createPageSchema, idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { sendPdf } from '../../http/send-pdf';
import { acceptBooking, getAssignmentOptions, reassignBooking } from './assignment.service';
import { getBooking, listBookings } from './bookings.service';
import { cancelBooking, declineBooking, handBackBooking } from './cancellation.service';
import { getConfirmationPdf } from './confirmation.service';
import { counterOfferRoutes } from './counter-offer.routes';
import { createBooking } from './request.service';

export const bookingRoutes: FastifyPluginAsyncZod = async (app) => {
  app.register(counterOfferRoutes);

  app.get(
    '/v1/bookings',
    { schema: { querystring: bookingListQuerySchema, response: { 200: createPageSchema(bookingSchema) } } },
    (request) => listBookings(getRequestContext(request), request.query),
  );

  app.get(
    '/v1/bookings/:id',
    { schema: { params: idParamsSchema, response: { 200: bookingSchema } } },
    (request) => getBooking(getRequestContext(request), request.params.id),
  );

  app.post(
    '/v1/bookings',
    { schema: { body: bookingInputSchema, response: { 200: bookingSchema } } },
    (request) => createBooking(getRequestContext(request), request.body),
  );

  app.post(
    '/v1/bookings/:id/accept',
    { schema: { params: idParamsSchema, body: acceptanceSchema, response: { 200: bookingSchema } } },
    (request) => acceptBooking(getRequestContext(request), request.params.id, request.body),
  );

  app.post(
    '/v1/bookings/:id/decline',
    { schema: { params: idParamsSchema, body: declineSchema.nullish(), response: { 200: bookingSchema } } },
    (request) => declineBooking(getRequestContext(request), request.params.id, request.body ?? {}),
  );

  app.post(
    '/v1/bookings/:id/cancel',
    { schema: { params: idParamsSchema, response: { 200: bookingSchema } } },
    (request) => cancelBooking(getRequestContext(request), request.params.id),
  );

  app.post(
    '/v1/bookings/:id/hand-back',
    { schema: { params: idParamsSchema, body: handBackSchema, response: { 200: bookingSchema } } },
    (request) => handBackBooking(getRequestContext(request), request.params.id, request.body),
  );

  app.patch(
    '/v1/bookings/:id',
    { schema: { params: idParamsSchema, body: reassignmentSchema, response: { 200: bookingSchema } } },
    (request) => reassignBooking(getRequestContext(request), request.params.id, request.body),
  );

  app.get(
    '/v1/bookings/:id/assignment-options',
    { schema: { params: idParamsSchema, response: { 200: assignmentOptionsSchema } } },
    (request) => getAssignmentOptions(getRequestContext(request), request.params.id),
  );

  app.get('/v1/bookings/:id/confirmation', { schema: { params: idParamsSchema } }, async (request, reply) =>
    sendPdf(reply, await getConfirmationPdf(getRequestContext(request), request.params.id)),
  );
};
