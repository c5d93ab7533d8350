import { z } from 'zod';

import { dateSchema, idSchema } from '../common/common.schemas';
import { currencySchema } from '../common/money';
import { cardSchema } from './card';

export const CONFIRMATION_TIMEOUT_MINUTES = 30;

const failureReasonSchema = z.enum([
  'declined',
  'insufficientFunds',
  'expiredCard',
  'incorrectNumber',
  'incorrectCvc',
  'unsupportedCard',
  'amountOutOfRange',
  'confirmationFailed',
  'cancelled',
  'processorError',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

export const paymentSchema = z.object({
  id: z.string(),
  invoiceId: z.string(),
  /** A `reversal` undoes a transfer, and has a negative amount. */
  method: z.enum(['card', 'transfer', 'reversal']),
  amount: z.string(),
  currency: currencySchema,
  status: z.enum(['pending', 'succeeded', 'failed']),
  at: z.string(),
  processorId: z.string().nullable(),
  cardBrand: z.string().nullable(),
  cardLastFour: z.string().nullable(),
  /** The bank's 3-D Secure page, while the payment waits for it. Only the shipper gets it. */
  confirmationUrl: z.string().nullable(),
  failureReason: failureReasonSchema.nullable(),
  /** The day on which a transfer reached the carrier's account. */
  receivedDate: z.string().nullable(),
  isReversed: z.boolean(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const cardPaymentInputSchema = z.object({ id: idSchema.optional(), card: cardSchema });
export type CardPaymentInput = z.infer<typeof cardPaymentInputSchema>;

export const transferInputSchema = z.object({ id: idSchema.optional(), receivedDate: dateSchema });
export type TransferInput = z.infer<typeof transferInputSchema>;

export const paymentOptionsSchema = z.object({ acceptsCards: z.boolean() });
export type PaymentOptions = z.infer<typeof paymentOptionsSchema>;

export const cardAccountSchema = z.object({
  /** `notConfigured` means that the server has no payment gateway. */
  status: z.enum(['notConfigured', 'notStarted', 'incomplete', 'inReview', 'active', 'rejected']),
});
export type CardAccount = z.infer<typeof cardAccountSchema>;

export const onboardingLinkSchema = z.object({ url: z.string() });
export type OnboardingLink = z.infer<typeof onboardingLinkSchema>;
