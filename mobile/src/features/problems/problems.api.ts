import { type Delivery, deliverySchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { ProblemReport } from '@fleetbook/domain/problems/problems.schemas';

import type { ApiClient } from '../../sync/api-client';

export function sendProblemReport(
  client: ApiClient,
  deliveryId: string,
  report: ProblemReport,
): Promise<Delivery> {
  return client.send({
    method: 'POST',
    path: `/v1/deliveries/${deliveryId}/problems`,
    body: report,
    responseSchema: deliverySchema,
  });
}

export function resolveProblems(client: ApiClient, deliveryId: string): Promise<Delivery> {
  return client.send({
    method: 'POST',
    path: `/v1/deliveries/${deliveryId}/resolve-problems`,
    responseSchema: deliverySchema,
  });
}
