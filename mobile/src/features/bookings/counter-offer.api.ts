import { type Booking, bookingSchema } from '@fleetbook/domain/bookings/bookings.schemas';
import type { CounterOfferInput } from '@fleetbook/domain/bookings/counter-offer';

import type { ApiClient } from '../../sync/api-client';

export function createCounterOffer(
  client: ApiClient,
  bookingId: string,
  input: CounterOfferInput,
): Promise<Booking> {
  return client.send({
    method: 'POST',
    path: `/v1/bookings/${bookingId}/counter-offer`,
    body: input,
    responseSchema: bookingSchema,
  });
}

export function acceptCounterOffer(client: ApiClient, bookingId: string): Promise<Booking> {
  return client.send({
    method: 'POST',
    path: `/v1/bookings/${bookingId}/counter-offer/accept`,
    responseSchema: bookingSchema,
  });
}

export function declineCounterOffer(client: ApiClient, bookingId: string): Promise<Booking> {
  return client.send({
    method: 'POST',
    path: `/v1/bookings/${bookingId}/counter-offer/decline`,
    responseSchema: bookingSchema,
  });
}
