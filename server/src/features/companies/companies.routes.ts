import {
  companyInputSchema,
  companySchema,
  inviteInputSchema,
  inviteSchema,
  memberInputSchema,
  memberSchema,
  profileSchema,
} from '@fleetbook/domain/companies/companies.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext, getSessionContext } from '../../http/access';
import { createCompany, getProfile } from './companies.service';
import { createInvite, joinCompany } from './invites.service';

export const companyRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/me',
    { config: { access: 'session' }, schema: { response: { 200: profileSchema } } },
    (request) => getProfile(getSessionContext(request)),
  );

  app.post(
    '/v1/companies',
    { config: { access: 'session' }, schema: { body: companyInputSchema, response: { 200: companySchema } } },
    (request) => createCompany(getSessionContext(request), request.body),
  );

  app.post(
    '/v1/invites',
    { schema: { body: inviteInputSchema, response: { 200: inviteSchema } } },
    (request) => createInvite(getRequestContext(request), request.body),
  );

  app.post(
    '/v1/members',
    { config: { access: 'session' }, schema: { body: memberInputSchema, response: { 200: memberSchema } } },
    (request) => joinCompany(getSessionContext(request), request.body),
  );
};
