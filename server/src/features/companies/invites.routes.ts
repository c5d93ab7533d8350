import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
} from '@fleetbook/domain/common/common.schemas';
import {
  inviteInputSchema,
  inviteListQuerySchema,
  inviteSchema,
} from '@fleetbook/domain/companies/companies.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { createInvite, listInvites, revokeInvite } from './invites.service';

export const inviteRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/invites',
    { schema: { querystring: inviteListQuerySchema, response: { 200: createPageSchema(inviteSchema) } } },
    (request) => listInvites(getRequestContext(request), request.query),
  );

  app.post(
    '/v1/invites',
    { schema: { body: inviteInputSchema, response: { 200: inviteSchema } } },
    (request) => createInvite(getRequestContext(request), request.body),
  );

  app.delete(
    '/v1/invites/:id',
    { schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } } },
    async (request) => {
      await revokeInvite(getRequestContext(request), request.params.id);
      return {};
    },
  );
};
