import { createCounterOffer } from '@fleetbook/mobile/src/features/bookings/counter-offer.api';

import { addDriver, createPendingBooking } from './factories';

export async function createCounteredBooking(server, given = {}) {
  const request = await createPendingBooking(server, given);
  const driver = given.driver ?? (await addDriver(request.carrier));
  const input = { price: '910', note: 'Tolls add 73 euros on this route.', driverId: driver.member.driverId };
  return {
    ...request,
    driver,
    input,
    booking: await createCounterOffer(request.carrier, request.booking.id, input),
  };
}
