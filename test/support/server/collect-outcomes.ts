/** Waits for concurrent requests, and returns `ok` or the error code of each, sorted. */
export async function collectOutcomes(requests: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(requests);
  return results.map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.code)).sort();
}
