import { exportQuerySchema, getExportFileName } from '@fleetbook/domain/exports/exports.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { sendCsv } from './csv';
import { exportDeliveries, exportInvoices } from './exports.service';

export const exportRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get('/v1/exports/deliveries', { schema: { querystring: exportQuerySchema } }, (request, reply) => {
    const { query } = request;
    const records = exportDeliveries(getRequestContext(request), query);
    return sendCsv(reply, getExportFileName('deliveries', query), query.separator, records);
  });

  app.get('/v1/exports/invoices', { schema: { querystring: exportQuerySchema } }, (request, reply) => {
    const { query } = request;
    const records = exportInvoices(getRequestContext(request), query);
    return sendCsv(reply, getExportFileName('invoices', query), query.separator, records);
  });
};
