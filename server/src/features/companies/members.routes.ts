import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@fleetbook/domain/common/common.schemas';
import {
  listedMemberSchema,
  memberInputSchema,
  memberSchema,
  memberUpdateSchema,
} from '@fleetbook/domain/companies/companies.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext, getSessionContext } from '../../http/access';
import { joinCompany } from './join.service';
import { listMembers, removeMember, updateMember } from './members.service';

export const memberRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/members',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(listedMemberSchema) } } },
    (request) => listMembers(getRequestContext(request), request.query),
  );

  app.post(
    '/v1/members',
    { config: { access: 'session' }, schema: { body: memberInputSchema, response: { 200: memberSchema } } },
    (request) => joinCompany(getSessionContext(request), request.body, request.ip),
  );

  app.patch(
    '/v1/members/:id',
    { schema: { params: idParamsSchema, body: memberUpdateSchema, response: { 200: memberSchema } } },
    (request) => updateMember(getRequestContext(request), request.params.id, request.body),
  );

  app.delete(
    '/v1/members/:id',
    { schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } } },
    async (request) => {
      await removeMember(getRequestContext(request), request.params.id);
      return {};
    },
  );
};
