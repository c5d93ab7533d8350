import { type WaitingEvidence, waitingEvidenceSchema } from '@fleetbook/domain/waiting/waiting.schemas';

import type { ApiClient } from '../../sync/api-client';

export function getWaitingEvidence(client: ApiClient, invoiceId: string): Promise<WaitingEvidence> {
  return client.send({
    method: 'GET',
    path: `/v1/invoices/${invoiceId}/waiting-evidence`,
    responseSchema: waitingEvidenceSchema,
  });
}
