import { createPageSchema, idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import {
  pingBatchSchema,
  pingListQuerySchema,
  type PingReceipt,
  pingReceiptSchema,
  pingSchema,
  trailSchema,
} from '@fleetbook/domain/tracking/tracking.schemas';
import DataLoader from 'dataloader';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext, requireMember } from '../../http/access';
import { createPositionPublisher } from '../events/position-publisher';
import { getTrail, listPings, type PingRequest, recordPings } from './pings.service';

const MAX_COALESCED_REQUEST_COUNT = 64;

export const pingRoutes: FastifyPluginAsyncZod = async (app) => {
  const publisher = createPositionPublisher(app.context);
  app.addHook('onClose', publisher.flush);

  // The requests of one event loop iteration share their statements and their commit.
  const pingLoader = new DataLoader<PingRequest, PingReceipt>(
    (requests) => recordPings(app.context, publisher, requests),
    { cache: false, maxBatchSize: MAX_COALESCED_REQUEST_COUNT, batchScheduleFn: setImmediate },
  );

  app.post(
    '/v1/deliveries/:id/pings',
    {
      // Two log lines for each ping would cost more than storing it.
      logLevel: 'warn',
      // The plugin rebuilds its headers for each request, and no browser renders this response.
      helmet: false,
      schema: { params: idParamsSchema, body: pingBatchSchema, response: { 200: pingReceiptSchema } },
    },
    (request) =>
      pingLoader.load({
        member: requireMember(request),
        deliveryId: request.params.id,
        batch: request.body,
      }),
  );

  app.get(
    '/v1/deliveries/:id/pings',
    {
      schema: {
        params: idParamsSchema,
        querystring: pingListQuerySchema,
        response: { 200: createPageSchema(pingSchema) },
      },
    },
    (request) => listPings(getRequestContext(request), request.params.id, request.query),
  );

  app.get(
    '/v1/deliveries/:id/trail',
    { schema: { params: idParamsSchema, response: { 200: trailSchema } } },
    (request) => getTrail(getRequestContext(request), request.params.id),
  );
};
