import { ApiError } from '@fleetbook/domain/common/errors';
import { ConnectionError } from '@fleetbook/mobile/src/sync/api-client';
import { createQueryCache } from '@fleetbook/mobile/src/sync/query-cache';
import { MutationObserver } from '@tanstack/react-query';

import { createFakeStorage } from '../../../dev/fakes/mobile/fake-storage';

const DAY_MS = 24 * 60 * 60 * 1000;
const JOBS_KEY = ['deliveries', 'list'];
const JOBS = ['D-1042'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openCache(storage = createFakeStorage(), membershipKey = 'marek/nordtrans/driver') {
  const cache = createQueryCache(storage);
  await cache.open(membershipKey);
  return { ...cache, storage };
}

function flushWrites() {
  return jest.advanceTimersByTimeAsync(5000);
}

function failRefetch({ queryClient }, error) {
  return queryClient.prefetchQuery({
    queryKey: JOBS_KEY,
    staleTime: 0,
    queryFn: () => Promise.reject(error),
  });
}

test.each([2, 30])('keeps data after a failed refetch and a cold start %i days later', async (dayCount) => {
  const cache = await openCache();
  cache.queryClient.setQueryData(JOBS_KEY, JOBS);
  await failRefetch(cache, new ConnectionError('No response'));
  await jest.advanceTimersByTimeAsync(dayCount * DAY_MS);

  const { queryClient } = await openCache(cache.storage);

  expect(queryClient.getQueryState(JOBS_KEY)).toMatchObject({ data: JOBS, error: null });
});

test('does not restore a record that the server reported as gone', async () => {
  const cache = await openCache();
  cache.queryClient.setQueryData(JOBS_KEY, JOBS);
  await failRefetch(cache, new ApiError('not-found', 'Cannot find delivery'));
  await flushWrites();

  const { queryClient } = await openCache(cache.storage);

  expect(queryClient.getQueryData(JOBS_KEY)).toBeUndefined();
});

test("does not restore another membership's data", async () => {
  const cache = await openCache();
  cache.queryClient.setQueryData(JOBS_KEY, JOBS);
  await flushWrites();

  const { queryClient } = await openCache(cache.storage, 'olena/nordtrans/driver');

  expect(queryClient.getQueryData(JOBS_KEY)).toBeUndefined();
});

test("never stores a mutation's variables", async () => {
  const { queryClient, storage } = await openCache();
  const payment = new MutationObserver(queryClient, { mutationFn: () => new Promise(() => undefined) });

  void payment.mutate({ cardNumber: '4242424242424242' });
  await flushWrites();

  expect(JSON.parse(storage.entries.get('query-cache')).clientState.mutations).toEqual([]);
});

test('drops a throttled write when the cache is cleared', async () => {
  const cache = await openCache();
  cache.queryClient.setQueryData(JOBS_KEY, []);
  await jest.advanceTimersByTimeAsync(1);
  cache.queryClient.setQueryData(JOBS_KEY, JOBS);

  await cache.clear();
  await flushWrites();

  expect(cache.storage.entries.size).toBe(0);
});

test('stores only the 300 most recently fetched queries', async () => {
  const cache = await openCache();
  for (let index = 0; index <= 300; index++) {
    cache.queryClient.setQueryData(['deliveries', index], JOBS, { updatedAt: Date.now() + index });
  }
  await flushWrites();

  const { queryClient } = await openCache(cache.storage);

  expect(queryClient.getQueryData(['deliveries', 0])).toBeUndefined();
  expect(queryClient.getQueryData(['deliveries', 1])).toEqual(JOBS);
});

test('stores nothing when it is cleared right after a change', async () => {
  const cache = await openCache();
  cache.queryClient.setQueryData(JOBS_KEY, []);
  await jest.advanceTimersByTimeAsync(100);
  cache.queryClient.setQueryData(JOBS_KEY, JOBS);
  await jest.advanceTimersByTimeAsync(100);

  await cache.clear();

  await flushWrites();
  expect([...cache.storage.entries.keys()]).toEqual([]);
});
