import { idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import { deliverySchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { problemReportSchema } from '@fleetbook/domain/problems/problems.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { reportProblem, resolveProblems } from './problems.service';

export const problemRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/v1/deliveries/:id/problems',
    { schema: { params: idParamsSchema, body: problemReportSchema, response: { 200: deliverySchema } } },
    (request) => reportProblem(getRequestContext(request), request.params.id, request.body),
  );

  app.post(
    '/v1/deliveries/:id/resolve-problems',
    { schema: { params: idParamsSchema, response: { 200: deliverySchema } } },
    (request) => resolveProblems(getRequestContext(request), request.params.id),
  );
};
