import { z } from 'zod';

import { idParamsSchema, idSchema } from '../common/common.schemas';

export const MAX_PHOTO_BYTES = 10_000_000;
export const MAX_PHOTO_PIXEL_COUNT = 50_000_000;
export const MAX_PHOTOS_PER_JOB = 30;

export const photoParamsSchema = idParamsSchema.extend({ photoId: idSchema });

/** The photos that have arrived. A proof can name a photo that is still on the phone. */
export const photoListSchema = z.object({ photoIds: z.array(z.string()) });
export type PhotoList = z.infer<typeof photoListSchema>;
