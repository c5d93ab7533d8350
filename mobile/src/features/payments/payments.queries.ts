import { MAX_PAGE_SIZE } from '@fleetbook/domain/common/limits';
import type { CardAccount, Payment, PaymentOptions } from '@fleetbook/domain/payments/payments.schemas';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDependencies } from '../../ports/dependencies';
import type { ApiClient } from '../../sync/api-client';
import { useSync } from '../../sync/sync-provider';
import { useApiQuery } from '../../sync/use-api-query';
import { getCardAccount, getPaymentOptions, listPayments } from './payments.api';

const HAPTIC_FEEDBACK_BY_STATUS = { succeeded: 'success', pending: 'warning', failed: 'error' } as const;

function getListKey(invoiceId: string): ['invoices', 'payments', string] {
  return ['invoices', 'payments', invoiceId];
}

/** Newest first, so a pending or settling payment is the first one. */
export function usePayments(invoiceId: string): UseQueryResult<Payment[]> {
  return useApiQuery(
    getListKey(invoiceId),
    async (client) => (await listPayments(client, invoiceId, { limit: MAX_PAGE_SIZE })).items,
  );
}

export function usePaymentOptions(invoiceId: string, enabled = true): UseQueryResult<PaymentOptions> {
  return useApiQuery(
    ['invoices', 'paymentOptions', invoiceId],
    (client) => getPaymentOptions(client, invoiceId),
    { enabled },
  );
}

export function useCardAccount(): UseQueryResult<CardAccount> {
  return useApiQuery(['invoices', 'cardAccount'], getCardAccount);
}

/** A write that returns a payment. Unlike in `useApiMutation`, the payment's status chooses the haptic feedback. */
export function usePaymentMutation<Input>(
  send: (client: ApiClient, input: Input) => Promise<Payment>,
): UseMutationResult<Payment, Error, Input> {
  const { apiClient, refetchResources } = useSync();
  const { haptics } = useDependencies();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (input: Input) => send(apiClient, input),
    onSuccess: (payment) => {
      haptics.play(HAPTIC_FEEDBACK_BY_STATUS[payment.status]);
      queryClient.setQueryData<Payment[]>(getListKey(payment.invoiceId), (payments = []) => [
        payment,
        ...payments.filter(({ id }) => id !== payment.id),
      ]);
    },
    onError: () => haptics.play('error'),
    onSettled: () => void refetchResources(['invoices']),
  });
}
