import type { ApiClient } from './api-client';

/** Returns a client that reports the outcome of each request: its error, or null on success. */
export function observeRequests(client: ApiClient, onSettled: (error: unknown) => void): ApiClient {
  return {
    ...client,
    send: async (request) => {
      try {
        const result = await client.send(request);
        onSettled(null);
        return result;
      } catch (error) {
        onSettled(error);
        throw error;
      }
    },
  };
}
