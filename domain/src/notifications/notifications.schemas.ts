import { z } from 'zod';

/** Each category is also an Android notification channel. */
export const NOTIFICATION_CATEGORIES = ['bookings', 'trips', 'invoices'] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const notificationPreferencesSchema = z.object({
  categories: z.record(z.enum(NOTIFICATION_CATEGORIES), z.object({ push: z.boolean(), email: z.boolean() })),
  /** For a shipper's member: skip the deliveries that colleagues created. */
  ownDeliveriesOnly: z.boolean(),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  categories: {
    bookings: { push: true, email: true },
    trips: { push: true, email: true },
    invoices: { push: true, email: true },
  },
  ownDeliveriesOnly: false,
};

export const pushTokenInputSchema = z.object({ token: z.string().regex(/^[!-~]{1,200}$/) });
export type PushTokenInput = z.infer<typeof pushTokenInputSchema>;

/** The screen that a push or an email's button opens. It cannot name another host or scheme. */
export const screenLinkSchema = z.object({
  path: z
    .string()
    .max(200)
    .regex(/^(\/[a-z0-9-]+)+$/),
});
