import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';
import {
  notificationPreferencesSchema,
  pushTokenInputSchema,
  screenLinkSchema,
} from '@fleetbook/domain/notifications/notifications.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext, getSessionContext } from '../../http/access';
import { getPreferences, registerPushToken, updatePreferences } from './notifications.service';

export const notificationRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/me/notification-preferences',
    { schema: { response: { 200: notificationPreferencesSchema } } },
    (request) => getPreferences(getRequestContext(request)),
  );

  app.put(
    '/v1/me/notification-preferences',
    { schema: { body: notificationPreferencesSchema, response: { 200: notificationPreferencesSchema } } },
    (request) => updatePreferences(getRequestContext(request), request.body),
  );

  app.put(
    '/v1/me/push-token',
    {
      config: { access: 'session' },
      schema: { body: pushTokenInputSchema, response: { 200: emptyResponseSchema } },
    },
    async (request) => {
      await registerPushToken(getSessionContext(request), request.body);
      return {};
    },
  );

  // Mail clients remove links with an app's scheme, so an email's button goes through this redirect.
  app.get(
    '/open',
    { config: { access: 'public' }, schema: { querystring: screenLinkSchema } },
    (request, reply) => reply.redirect(`fleetbook:/${request.query.path}`),
  );
};
