import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { handleWebhook } from './payments.service';

/** A plugin of its own, because the signature covers the body's exact bytes and needs another parser. */
export const webhookRoutes: FastifyPluginAsyncZod = async (app) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.post(
    '/v1/webhooks/payments',
    { config: { access: 'public' }, schema: { hide: true, body: z.instanceof(Buffer) } },
    async (request) => {
      await handleWebhook(app.context, request.body, request.headers);
      return {};
    },
  );
};
