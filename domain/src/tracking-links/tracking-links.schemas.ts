import { z } from 'zod';

/** `url` is null while the delivery is not shared. */
export const trackingLinkSchema = z.object({ url: z.string().nullable() });
export type TrackingLink = z.infer<typeof trackingLinkSchema>;
