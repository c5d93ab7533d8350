import cors from '@fastify/cors';
import { createServer } from '@fleetbook/server/create-server';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { FakeContext } from './fake-context';
import { fakeBankRoutes } from './fakes/server/fake-bank.routes';

const pushQuerySchema = z.object({ token: z.string(), after: z.coerce.number().int().min(0).default(0) });

/** Adds what the browser preview needs: CORS for local pages, the fake notifier's pushes and the fake bank. */
export function createDevServer(context: FakeContext): FastifyInstance {
  const app = createServer(context);
  app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
  app.register(fakeBankRoutes, { gateway: context.paymentGateway });

  app
    .withTypeProvider<ZodTypeProvider>()
    .get(
      '/dev/pushes',
      { config: { access: 'public' }, schema: { hide: true, querystring: pushQuerySchema } },
      ({ query }) => {
        const pushes = context.notifier.pushes.filter((push) => push.token === query.token);
        return { items: pushes.slice(query.after), nextIndex: pushes.length };
      },
    );
  return app;
}
