import { useRef } from 'react';

import type { ApiClient } from './api-client';

/**
 * Returns `create`, followed by `update` when the same `input.id` was sent before. If only the first response
 * was lost, the server treats the second create as a replay and ignores the edits made since.
 */
export function useRetryableCreate<Input extends { id?: string }, Result extends { id: string }>(
  create: (client: ApiClient, input: Input) => Promise<Result>,
  update: (client: ApiClient, id: string, input: NoInfer<Input>) => Promise<Result>,
): (client: ApiClient, input: Input) => Promise<Result> {
  const lastSentIdRef = useRef<string | null>(null);

  return async (client, input) => {
    const isRetry = input.id === lastSentIdRef.current;
    lastSentIdRef.current = input.id ?? null;
    const result = await create(client, input);
    return isRetry ? update(client, result.id, input) : result;
  };
}
