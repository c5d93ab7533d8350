import { idParamsSchema } from '@fleetbook/domain/common/common.schemas';
import { waitingEvidenceSchema } from '@fleetbook/domain/waiting/waiting.schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRequestContext } from '../../http/access';
import { getWaitingEvidence } from './waiting.service';

export const waitingRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/v1/invoices/:id/waiting-evidence',
    { schema: { params: idParamsSchema, response: { 200: waitingEvidenceSchema } } },
    (request) => getWaitingEvidence(getRequestContext(request), request.params.id),
  );
};
