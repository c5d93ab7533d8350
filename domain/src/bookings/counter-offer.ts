import Big from 'big.js';
import { z } from 'zod';

import { noteSchema } from '../common/common.schemas';
import { createFieldError } from '../common/errors';
import { amountSchema, type Currency, roundMoney } from '../common/money';

export const counterOfferInputSchema = z.object({
  price: amountSchema.regex(/[1-9]/, 'Enter a price above 0'),
  note: noteSchema.optional(),
  driverId: z.uuid('Choose a driver').toLowerCase(),
});
export type CounterOfferInput = z.infer<typeof counterOfferInputSchema>;

/** Returns `price` in the currency's own format. It is never rounded, because the carrier typed it. */
export function parseCounterPrice(price: string, request: { price: string; currency: Currency }): string {
  const formattedPrice = roundMoney(price, request.currency);
  if (!new Big(formattedPrice).eq(price)) throw createFieldError('price', 'Enter a whole amount');
  if (new Big(price).eq(request.price)) {
    throw createFieldError('price', 'Enter another price, or accept the request as it is');
  }
  return formattedPrice;
}
