import { z } from 'zod';

import { type PageQuery, pageQuerySchema } from '../common/common.schemas';

/** For lists of small items that a client reads in full. A page holds `pageSize` items by default. */
export function createLargePageQuerySchema(pageSize: number): z.ZodType<PageQuery> {
  return pageQuerySchema.extend({
    limit: z.coerce
      .number<number>()
      .int()
      .min(1)
      .max(pageSize, `A page holds at most ${pageSize} items`)
      .default(pageSize),
  });
}
