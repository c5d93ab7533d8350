import { acceptCounterOffer } from '@fleetbook/mobile/src/features/bookings/counter-offer.api';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';

import { createCounteredBooking } from '../../support/server/counter-offer-factories';
import { createPendingBooking } from '../../support/server/factories';
import { fetchAsUser } from '../../support/server/fetch-as-user';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

function fetchConfirmation(user, bookingId) {
  return fetchAsUser(user, `/v1/bookings/${bookingId}/confirmation`);
}

test('prints the agreed terms on the confirmation', async () => {
  const { shipper, booking, truck } = await createCounteredBooking(server);
  await acceptCounterOffer(shipper, booking.id);

  const response = await fetchConfirmation(shipper, booking.id);

  const { text } = await extractText(await response.arrayBuffer(), { mergePages: true });
  for (const term of [
    '€910.00',
    'Nordtrans',
    'Mazovia Foods',
    'Westhafenstraße 1',
    truck.plate,
    'Marek Kowal',
    '11 January 2027 at 11:00',
  ]) {
    expect(text).toContain(term);
  }
});

test('has no confirmation for a pending booking', async () => {
  const { shipper, booking } = await createPendingBooking(server);

  expect((await fetchConfirmation(shipper, booking.id)).status).toBe(409);
});
