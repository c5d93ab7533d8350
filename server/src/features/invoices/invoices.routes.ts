import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@fleetbook/domain/common/common.schemas';
import { deliverySchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import {
  invoiceInputSchema,
  invoiceListQuerySchema,
  invoiceSchema,
  invoiceSummarySchema,
  invoiceUpdateSchema,
} from '@fleetbook/domain/invoices/invoices.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { sendPdf } from '../../http/send-pdf';
import {
  getInvoice,
  getInvoicePdf,
  getInvoiceSummary,
  listInvoices,
  listUninvoicedJobs,
} from './invoices.service';
import { createInvoice, deleteInvoice, issueInvoice, updateInvoice, voidInvoice } from './lifecycle.service';

export const invoiceRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/invoices',
    { schema: { querystring: invoiceListQuerySchema, response: { 200: createPageSchema(invoiceSchema) } } },
    (request) => listInvoices(getRequestContext(request), request.query),
  );

  app.get('/v1/invoices/summary', { schema: { response: { 200: invoiceSummarySchema } } }, (request) =>
    getInvoiceSummary(getRequestContext(request)),
  );

  app.get(
    '/v1/uninvoiced-jobs',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(deliverySchema) } } },
    (request) => listUninvoicedJobs(getRequestContext(request), request.query),
  );

  app.get(
    '/v1/invoices/:id',
    { schema: { params: idParamsSchema, response: { 200: invoiceSchema } } },
    (request) => getInvoice(getRequestContext(request), request.params.id),
  );

  app.get('/v1/invoices/:id/pdf', { schema: { params: idParamsSchema } }, async (request, reply) =>
    sendPdf(reply, await getInvoicePdf(getRequestContext(request), request.params.id)),
  );

  app.post(
    '/v1/invoices',
    { schema: { body: invoiceInputSchema, response: { 200: invoiceSchema } } },
    (request) => createInvoice(getRequestContext(request), request.body),
  );

  app.patch(
    '/v1/invoices/:id',
    { schema: { params: idParamsSchema, body: invoiceUpdateSchema, response: { 200: invoiceSchema } } },
    (request) => updateInvoice(getRequestContext(request), request.params.id, request.body),
  );

  app.delete(
    '/v1/invoices/:id',
    { schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } } },
    async (request) => {
      await deleteInvoice(getRequestContext(request), request.params.id);
      return {};
    },
  );

  app.post(
    '/v1/invoices/:id/issue',
    { schema: { params: idParamsSchema, response: { 200: invoiceSchema } } },
    (request) => issueInvoice(getRequestContext(request), request.params.id),
  );

  app.post(
    '/v1/invoices/:id/void',
    { schema: { params: idParamsSchema, response: { 200: invoiceSchema } } },
    (request) => voidInvoice(getRequestContext(request), request.params.id),
  );
};
