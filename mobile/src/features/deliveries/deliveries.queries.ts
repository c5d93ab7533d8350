import type {
  Delivery,
  DeliveryInput,
  DeliveryListQuery,
  DeliveryUpdate,
} from '@fleetbook/domain/deliveries/deliveries.schemas';
import {
  type QueryKey,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '../../sync/api-client';
import { readListedCopies } from '../../sync/listed-copies';
import { useApiClient } from '../../sync/sync-provider';
import { useApiMutation } from '../../sync/use-api-mutation';
import { type PagedQuery, usePagedQuery } from '../../sync/use-api-query';
import { useRetryableCreate } from '../../sync/use-retryable-create';
import {
  createDelivery,
  deleteDelivery,
  getDelivery,
  listDeliveries,
  updateDelivery,
} from './deliveries.api';

const LIST_KEY = ['deliveries', 'list'] as const;

function getDetailKey(deliveryId: string): QueryKey {
  return ['deliveries', 'detail', deliveryId];
}

export function useDeliveries(query: Partial<Omit<DeliveryListQuery, 'cursor'>>): PagedQuery<Delivery> {
  return usePagedQuery([...LIST_KEY, query], (client, cursor) =>
    listDeliveries(client, { ...query, cursor }),
  );
}

/** Also reads the cached lists, so a listed delivery opens at once, and offline. */
export function useDelivery(deliveryId: string): UseQueryResult<Delivery> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const readCopies = (): Delivery[] => readListedCopies(queryClient, LIST_KEY, deliveryId);
  return useQuery({
    queryKey: getDetailKey(deliveryId),
    queryFn: () => getDelivery(client, deliveryId),
    initialData: () => findNewest(readCopies()),
    initialDataUpdatedAt: 0,
    select: (delivery) => findNewest([delivery, ...readCopies()]) ?? delivery,
  });
}

function findNewest(copies: Delivery[]): Delivery | undefined {
  return [...copies].sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt))[0];
}

/** A write that returns the delivery, which the next screen then shows without waiting for a refetch. */
export function useDeliveryMutation<Input>(
  send: (client: ApiClient, input: Input) => Promise<Delivery>,
): UseMutationResult<Delivery, Error, Input> {
  return useApiMutation(send, {
    invalidates: ['deliveries'],
    getResultKey: (delivery) => getDetailKey(delivery.id),
  });
}

export function useCreateDelivery(): UseMutationResult<Delivery, Error, DeliveryInput> {
  return useDeliveryMutation(useRetryableCreate(createDelivery, updateDelivery));
}

export function useUpdateDelivery(deliveryId: string): UseMutationResult<Delivery, Error, DeliveryUpdate> {
  return useDeliveryMutation((client, update) => updateDelivery(client, deliveryId, update));
}

export function useDeleteDelivery(): UseMutationResult<object, Error, string> {
  return useApiMutation(deleteDelivery, { invalidates: ['deliveries'] });
}
