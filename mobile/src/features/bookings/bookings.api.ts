import {
  type Acceptance,
  type AssignmentOptions,
  assignmentOptionsSchema,
  type Booking,
  type BookingInput,
  type BookingListQuery,
  bookingSchema,
  type Decline,
  type HandBack,
  type Reassignment,
} from '@fleetbook/domain/bookings/bookings.schemas';
import { createPageSchema, type Page } from '@fleetbook/domain/common/common.schemas';

import type { ApiClient } from '../../sync/api-client';

export function listBookings(
  client: ApiClient,
  query: Partial<BookingListQuery> = {},
): Promise<Page<Booking>> {
  return client.send({
    method: 'GET',
    path: '/v1/bookings',
    query,
    responseSchema: createPageSchema(bookingSchema),
  });
}

export function getBooking(client: ApiClient, bookingId: string): Promise<Booking> {
  return client.send({ method: 'GET', path: `/v1/bookings/${bookingId}`, responseSchema: bookingSchema });
}

export function createBooking(client: ApiClient, input: BookingInput): Promise<Booking> {
  return client.send({ method: 'POST', path: '/v1/bookings', body: input, responseSchema: bookingSchema });
}

export function acceptBooking(
  client: ApiClient,
  bookingId: string,
  acceptance: Acceptance,
): Promise<Booking> {
  return client.send({
    method: 'POST',
    path: `/v1/bookings/${bookingId}/accept`,
    body: acceptance,
    responseSchema: bookingSchema,
  });
}

export function declineBooking(
  client: ApiClient,
  bookingId: string,
  decline: Decline = {},
): Promise<Booking> {
  return client.send({
    method: 'POST',
    path: `/v1/bookings/${bookingId}/decline`,
    body: decline,
    responseSchema: bookingSchema,
  });
}

export function cancelBooking(client: ApiClient, bookingId: string): Promise<Booking> {
  return client.send({
    method: 'POST',
    path: `/v1/bookings/${bookingId}/cancel`,
    responseSchema: bookingSchema,
  });
}

export function handBackBooking(client: ApiClient, bookingId: string, handBack: HandBack): Promise<Booking> {
  return client.send({
    method: 'POST',
    path: `/v1/bookings/${bookingId}/hand-back`,
    body: handBack,
    responseSchema: bookingSchema,
  });
}

export function reassignBooking(
  client: ApiClient,
  bookingId: string,
  reassignment: Reassignment,
): Promise<Booking> {
  return client.send({
    method: 'PATCH',
    path: `/v1/bookings/${bookingId}`,
    body: reassignment,
    responseSchema: bookingSchema,
  });
}

export function getAssignmentOptions(client: ApiClient, bookingId: string): Promise<AssignmentOptions> {
  return client.send({
    method: 'GET',
    path: `/v1/bookings/${bookingId}/assignment-options`,
    responseSchema: assignmentOptionsSchema,
  });
}

export function getConfirmationUrl(client: ApiClient, bookingId: string): string {
  return `${client.baseUrl}/v1/bookings/${bookingId}/confirmation`;
}
