import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
} from '@fleetbook/domain/common/common.schemas';
import {
  slotInputSchema,
  slotListQuerySchema,
  slotSchema,
  slotUpdateSchema,
} from '@fleetbook/domain/fleet/slots.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { createSlot, deleteSlot, getSlot, listSlots, updateSlot } from './slots.service';

export const slotRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/slots',
    { schema: { querystring: slotListQuerySchema, response: { 200: createPageSchema(slotSchema) } } },
    (request) => listSlots(getRequestContext(request), request.query),
  );

  app.get('/v1/slots/:id', { schema: { params: idParamsSchema, response: { 200: slotSchema } } }, (request) =>
    getSlot(getRequestContext(request), request.params.id),
  );

  app.post('/v1/slots', { schema: { body: slotInputSchema, response: { 200: slotSchema } } }, (request) =>
    createSlot(getRequestContext(request), request.body),
  );

  app.patch(
    '/v1/slots/:id',
    { schema: { params: idParamsSchema, body: slotUpdateSchema, response: { 200: slotSchema } } },
    (request) => updateSlot(getRequestContext(request), request.params.id, request.body),
  );

  app.delete(
    '/v1/slots/:id',
    { schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } } },
    async (request) => {
      await deleteSlot(getRequestContext(request), request.params.id);
      return {};
    },
  );
};
