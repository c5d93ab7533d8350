import { createPageSchema } from '@fleetbook/domain/common/common.schemas';
import { pingSchema } from '@fleetbook/domain/tracking/tracking.schemas';
import { reassignBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getPhotoPath, sendPings } from '@fleetbook/mobile/src/features/tracking/tracking.api';

import { addDriver, createAssignedJob, getTimeAfter, recordStatus } from './factories';
import { fetchAsUser } from './fetch-as-user';

/** A ping west of Warsaw, recorded now. */
export function buildPing(server, overrides = {}) {
  return { lat: 52.2, lng: 20.6, speedKph: 80, heading: 270, at: getTimeAfter(server, 0), ...overrides };
}

/** Sends one batch for `job`. Each item of `pings` overrides the fields of `buildPing`. */
export function postPings({ driver, delivery }, pings = [{}], sentAt = getTimeAfter(driver.server, 0)) {
  return sendPings(driver, delivery.id, {
    sentAt,
    pings: pings.map((ping) => buildPing(driver.server, ping)),
  });
}

/** Returns the pings of every page. */
export async function listPings(user, deliveryId, query = {}) {
  const { items, nextCursor } = await user.send({
    method: 'GET',
    path: `/v1/deliveries/${deliveryId}/pings`,
    query,
    responseSchema: createPageSchema(pingSchema),
  });
  if (nextCursor === null) return items;
  return [...items, ...(await listPings(user, deliveryId, { ...query, cursor: nextCursor }))];
}

export function putPhoto(user, deliveryId, photoId, body, contentType = 'image/jpeg') {
  return fetchAsUser(user, getPhotoPath(deliveryId, photoId), {
    method: 'PUT',
    headers: { 'Content-Type': contentType },
    body,
  });
}

export function fetchPhoto(user, deliveryId, photoId) {
  return fetchAsUser(user, getPhotoPath(deliveryId, photoId));
}

/** Gives `job` to a new driver of its carrier, and returns the job as that driver has it. */
export async function handOver(job) {
  const driver = await addDriver(job.carrier, { name: 'Piotr Sowa' });
  await reassignBooking(job.carrier, job.booking.id, { driverId: driver.member.driverId });
  return { ...job, driver };
}

/** A job in transit whose trip began `hours` ago, so that it accepts pings from the past. */
export async function createJobLoadedAgo(server, hours, given = {}) {
  const job = await createAssignedJob(server, given);
  for (const status of ['atPickup', 'inTransit']) {
    await recordStatus(job.driver, job.delivery.id, status, { at: getTimeAfter(server, -hours) });
  }
  return job;
}
