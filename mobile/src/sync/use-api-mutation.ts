import type { Resource } from '@fleetbook/domain/events/events.schemas';
import { type QueryKey, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '../ports/dependencies';
import type { ApiClient } from './api-client';
import { useSync } from './sync-provider';

interface ApiMutationOptions<Input, Result> {
  /** The resources that the write changes. */
  invalidates: readonly Resource[];
  /** The query that the result replaces, so that a screen shows it without waiting for the refetch. */
  getResultKey?: (result: Result, input: Input) => QueryKey;
  /** Runs before the refetch, and also when the calling component has been unmounted. */
  onSuccess?: (result: Result, input: Input) => void;
}

/** A write with haptic feedback that refetches what it changed. */
export function useApiMutation<Input, Result>(
  send: (client: ApiClient, input: Input) => Promise<Result>,
  { invalidates, getResultKey, onSuccess }: ApiMutationOptions<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  const { apiClient, refetchResources } = useSync();
  const { haptics } = useDependencies();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (input: Input) => send(apiClient, input),
    onSuccess: async (result, input) => {
      haptics.play('success');
      if (getResultKey) queryClient.setQueryData(getResultKey(result, input), result);
      onSuccess?.(result, input);
      const refetch = refetchResources(invalidates);
      // The route guards read the profile, so the write stays pending until they can act on it.
      if (invalidates.includes('profile')) await refetch;
    },
    onError: () => {
      haptics.play('error');
      // A refusal usually means that the cached record is out of date.
      void refetchResources(invalidates);
    },
  });
}
