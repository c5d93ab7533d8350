import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '@fleetbook/domain/common/common.schemas';
import {
  cardPaymentInputSchema,
  paymentOptionsSchema,
  paymentSchema,
  transferInputSchema,
} from '@fleetbook/domain/payments/payments.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { cardAccountRoutes } from './card-account.routes';
import { getPaymentOptions } from './card-account.service';
import { payByCard } from './pay-by-card.service';
import { cancelPayment, listPayments, refreshPayment } from './payments.service';
import { recordTransfer, reverseTransfer } from './transfers.service';
import { webhookRoutes } from './webhook.routes';

const PAYMENT_ACTION_SCHEMA = {
  params: idParamsSchema.extend({ paymentId: idSchema }),
  response: { 200: paymentSchema },
};

export const paymentRoutes: FastifyPluginAsyncZod = async (app) => {
  app.register(cardAccountRoutes);
  app.register(webhookRoutes);

  app.get(
    '/v1/invoices/:id/payments',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(paymentSchema) },
      },
    },
    (request) => listPayments(getRequestContext(request), request.params.id, request.query),
  );

  app.get(
    '/v1/invoices/:id/payment-options',
    { schema: { params: idParamsSchema, response: { 200: paymentOptionsSchema } } },
    (request) => getPaymentOptions(getRequestContext(request), request.params.id),
  );

  app.post(
    '/v1/invoices/:id/payments',
    { schema: { params: idParamsSchema, body: cardPaymentInputSchema, response: { 200: paymentSchema } } },
    (request) => payByCard(getRequestContext(request), request.params.id, request.body),
  );

  app.post('/v1/invoices/:id/payments/:paymentId/refresh', { schema: PAYMENT_ACTION_SCHEMA }, (request) =>
    refreshPayment(getRequestContext(request), request.params.id, request.params.paymentId),
  );

  app.post('/v1/invoices/:id/payments/:paymentId/cancel', { schema: PAYMENT_ACTION_SCHEMA }, (request) =>
    cancelPayment(getRequestContext(request), request.params.id, request.params.paymentId),
  );

  app.post('/v1/invoices/:id/payments/:paymentId/reverse', { schema: PAYMENT_ACTION_SCHEMA }, (request) =>
    reverseTransfer(getRequestContext(request), request.params.id, request.params.paymentId),
  );

  app.post(
    '/v1/invoices/:id/transfers',
    { schema: { params: idParamsSchema, body: transferInputSchema, response: { 200: paymentSchema } } },
    (request) => recordTransfer(getRequestContext(request), request.params.id, request.body),
  );
};
