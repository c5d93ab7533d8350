import { acceptBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';

import { addDriverRecord, createPendingBooking } from './factories';

/** A pending request for a truck that has since been booked for the same time. */
export async function createConflictingRequest(server, given = {}) {
  const first = await createPendingBooking(server, given);
  const request = await createPendingBooking(server, first);
  const driver = await addDriverRecord(first.carrier, { name: 'Piotr Zając' });
  await acceptBooking(first.carrier, first.booking.id, { driverId: driver.id });
  return request;
}

/** An accepted job whose driver has no app. */
export async function createJobWithoutApp(server, given = {}) {
  const job = await createPendingBooking(server, given);
  const driver = await addDriverRecord(job.carrier, { name: 'Tomasz Wrona' });
  await acceptBooking(job.carrier, job.booking.id, { driverId: driver.id });
  return job;
}
