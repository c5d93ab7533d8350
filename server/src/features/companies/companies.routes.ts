import { idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import {
  companyInputSchema,
  companySchema,
  companyUpdateSchema,
} from '@fleetbook/domain/companies/companies.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext, getSessionContext } from '../../http/access';
import { accountRoutes } from './account.routes';
import { createCompany, updateCompany } from './companies.service';
import { inviteRoutes } from './invites.routes';
import { memberRoutes } from './members.routes';

export const companyRoutes: FastifyPluginAsyncZod = async (app) => {
  app.register(accountRoutes);
  app.register(memberRoutes);
  app.register(inviteRoutes);

  app.post(
    '/v1/companies',
    { config: { access: 'session' }, schema: { body: companyInputSchema, response: { 200: companySchema } } },
    (request) => createCompany(getSessionContext(request), request.body),
  );

  app.patch(
    '/v1/companies/:id',
    { schema: { params: idParamsSchema, body: companyUpdateSchema, response: { 200: companySchema } } },
    (request) => updateCompany(getRequestContext(request), request.params.id, request.body),
  );
};
