import { idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import { trackingLinkSchema } from '@fleetbook/domain/tracking-links/tracking-links.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { getRequestContext } from '../../http/access';
import { PAGE_POLICY } from './page/document';
import { createPageContent } from './page/page-content';
import { renderEndedPage, renderTrackingPage } from './page/render-page';
import {
  createTrackingLink,
  findSharedDelivery,
  getTrackingLink,
  revokeTrackingLink,
} from './tracking-links.service';

export const trackingLinkRoutes: FastifyPluginAsyncZod = async (app) => {
  const path = '/v1/deliveries/:id/tracking-link';
  const options = { schema: { params: idParamsSchema, response: { 200: trackingLinkSchema } } };

  app.get(path, options, (request) => getTrackingLink(getRequestContext(request), request.params.id));
  app.post(path, options, (request) => createTrackingLink(getRequestContext(request), request.params.id));
  app.delete(path, options, (request) => revokeTrackingLink(getRequestContext(request), request.params.id));

  app.get(
    '/track/:token',
    {
      config: { access: 'public' },
      helmet: { contentSecurityPolicy: { useDefaults: false, directives: PAGE_POLICY } },
      schema: { hide: true, params: z.object({ token: z.string() }) },
    },
    async (request, reply) => {
      const delivery = await findSharedDelivery(app.context, request.params.token);
      const content = delivery && createPageContent(delivery, app.context.clock.now());
      return reply
        .status(content ? 200 : 404)
        .type('text/html; charset=utf-8')
        .headers({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow' })
        .send(content ? renderTrackingPage(content) : renderEndedPage());
    },
  );
};
