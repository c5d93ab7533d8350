import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';
import { ApiError } from '@fleetbook/domain/common/errors';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';

export const healthRoutes: FastifyPluginAsyncZod = async (app) => {
  const options = {
    config: { access: 'public' },
    schema: { response: { 200: emptyResponseSchema } },
  } as const;

  app.get('/health', options, () => ({}));

  app.get('/ready', options, async () => {
    await sql`select 1`.execute(app.context.database).catch(() => {
      throw new ApiError('service-unavailable', 'The database does not answer');
    });
    return {};
  });

  app.get('/v1/openapi.json', { config: { access: 'public' } }, () => app.swagger());
};
