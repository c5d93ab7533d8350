import { createHash } from 'node:crypto';

import { ApiError } from '@fleetbook/domain/common/errors';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';

/** Counts a request against `key` in the database, so that the limit holds across instances. */
export async function consumeRateLimit(
  { database, clock }: ServerContext,
  key: string,
  maxRequestsPerHour: number,
): Promise<void> {
  const now = clock.now();
  // Hashed because `key` can hold an email or IP address.
  const keyHash = createHash('sha256').update(key).digest('base64url');
  const hasWindowEnded = sql`rate_limits.window_end <= ${now}`;
  const { requestCount, windowEnd } = await database
    .insertInto('rateLimits')
    .values({ key: keyHash, requestCount: 1, windowEnd: addHours(now, 1).toISOString() })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`case when ${hasWindowEnded} then 1 else rate_limits.request_count + 1 end`,
        windowEnd: sql`case when ${hasWindowEnded} then excluded.window_end else rate_limits.window_end end`,
      }),
    )
    .returning(['requestCount', 'windowEnd'])
    .executeTakeFirstOrThrow();

  if (requestCount > maxRequestsPerHour) {
    throw new ApiError('rate-limited', `The limit is ${maxRequestsPerHour} requests an hour`, {
      details: { retryAt: windowEnd },
    });
  }
}
