import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { createJobInStatus, getTimeAfter } from '../../../support/server/factories';
import { buildPing, postPings, putPhoto } from '../../../support/server/tracking-factories';
import { ALL_MEMBERS, CARRIER_OFFICE, JOB_PARTIES } from '../actors';
import type { RouteTable } from '../route-table';

const JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

/** A trip in `status`, with one ping and one photo. */
async function createTripRequest(parties, body?, status = 'atPickup') {
  const job = await createJobInStatus(parties.server, status, parties);
  const photoId = randomUUID();
  await postPings(job);
  await putPhoto(job.driver, job.delivery.id, photoId, JPEG);
  return { params: { id: job.delivery.id, photoId }, body };
}

const READ_BY_PARTIES = { allowed: JOB_PARTIES, createRequest: createTripRequest };

export const ROUTES: RouteTable = {
  'GET /v1/vehicles': { allowed: ALL_MEMBERS, createRequest: createTripRequest },
  'GET /v1/deliveries/:id/pings': READ_BY_PARTIES,
  'GET /v1/deliveries/:id/trail': READ_BY_PARTIES,
  'GET /v1/deliveries/:id/photos': READ_BY_PARTIES,
  'GET /v1/deliveries/:id/photos/:photoId': READ_BY_PARTIES,
  'PUT /v1/deliveries/:id/photos/:photoId': {
    allowed: ['driver', ...CARRIER_OFFICE],
    // A photo id is unique within its delivery only.
    sharedIdFields: ['photoId'],
    createRequest: async (parties) => ({
      ...(await createTripRequest(parties, JPEG)),
      contentType: 'image/jpeg',
    }),
  },
  'POST /v1/deliveries/:id/pings': {
    allowed: ['driver'],
    createRequest: (parties) =>
      createTripRequest(parties, {
        sentAt: getTimeAfter(parties.server, 0),
        pings: [buildPing(parties.server)],
      }),
  },
  'PUT /v1/deliveries/:id/location-sharing': {
    allowed: ['driver'],
    createRequest: (parties) => createTripRequest(parties, { state: 'off' }),
  },
  'POST /v1/deliveries/:id/status-changes': {
    allowed: ['driver', ...CARRIER_OFFICE],
    createRequest: (parties) => {
      const now = getTimeAfter(parties.server, 0);
      const proof = { recipient: 'J. Weber', note: 'No damage.', photoIds: [randomUUID()] };
      const change = { id: randomUUID(), status: 'delivered', at: now, sentAt: now, proof };
      return createTripRequest(parties, change, 'atDropoff');
    },
  },
  'POST /v1/deliveries/:id/undo-arrival': { allowed: CARRIER_OFFICE, createRequest: createTripRequest },
  'POST /v1/deliveries/:id/close': {
    allowed: CARRIER_OFFICE,
    createRequest: (parties) => createTripRequest(parties, { reason: 'The truck broke down.' }),
  },
};
