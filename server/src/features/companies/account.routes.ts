import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';
import {
  driverLinkSchema,
  memberSchema,
  profileSchema,
  profileUpdateSchema,
} from '@fleetbook/domain/companies/companies.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext, getSessionContext } from '../../http/access';
import {
  deleteAccount,
  getProfile,
  leaveCompany,
  linkOwnDriver,
  unlinkOwnDriver,
  updateProfile,
} from './account.service';

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/me',
    { config: { access: 'session' }, schema: { response: { 200: profileSchema } } },
    (request) => getProfile(getSessionContext(request)),
  );

  app.patch(
    '/v1/me',
    { schema: { body: profileUpdateSchema, response: { 200: profileSchema } } },
    (request) => updateProfile(getRequestContext(request), request.body),
  );

  app.delete(
    '/v1/me',
    { config: { access: 'session' }, schema: { response: { 200: emptyResponseSchema } } },
    async (request) => {
      await deleteAccount(getSessionContext(request));
      return {};
    },
  );

  app.delete('/v1/me/membership', { schema: { response: { 200: emptyResponseSchema } } }, async (request) => {
    await leaveCompany(getRequestContext(request));
    return {};
  });

  app.put(
    '/v1/me/driver',
    { schema: { body: driverLinkSchema, response: { 200: memberSchema } } },
    (request) => linkOwnDriver(getRequestContext(request), request.body),
  );

  app.delete('/v1/me/driver', { schema: { response: { 200: memberSchema } } }, (request) =>
    unlinkOwnDriver(getRequestContext(request)),
  );
};
