import type { WaitingEvidence } from '@fleetbook/domain/waiting/waiting.schemas';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '../../sync/use-api-query';
import { getWaitingEvidence } from './waiting.api';

export function useWaitingEvidence(invoiceId: string, enabled: boolean): UseQueryResult<WaitingEvidence> {
  return useApiQuery(
    ['invoices', 'waitingEvidence', invoiceId],
    (client) => getWaitingEvidence(client, invoiceId),
    { enabled },
  );
}
