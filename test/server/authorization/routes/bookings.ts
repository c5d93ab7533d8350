import { calculatePrice } from '@fleetbook/domain/capacity/price';

import {
  addDraft,
  addDriverRecord,
  addSlot,
  addTruck,
  createAssignedJob,
  createPendingBooking,
} from '../../../support/server/factories';
import { BOTH_OFFICES, CARRIER_OFFICE, FOREIGN_ADMINS, SHIPPER_OFFICE } from '../actors';
import type { RouteTable } from '../route-table';

export function buildRequestFactory(createBooking, buildBody?) {
  return async (parties) => ({
    params: { id: (await createBooking(parties.server, parties)).booking.id },
    body: await buildBody?.(parties),
  });
}

async function buildAssignment({ carrier }) {
  return { driverId: (await addDriverRecord(carrier)).id, truckId: (await addTruck(carrier)).id };
}

export const ROUTES: RouteTable = {
  'GET /v1/bookings': {
    allowed: [...BOTH_OFFICES, ...FOREIGN_ADMINS],
    createRequest: buildRequestFactory(createAssignedJob),
  },
  'GET /v1/bookings/:id': { allowed: BOTH_OFFICES, createRequest: buildRequestFactory(createAssignedJob) },
  'GET /v1/bookings/:id/assignment-options': {
    allowed: CARRIER_OFFICE,
    createRequest: buildRequestFactory(createAssignedJob),
  },
  'POST /v1/bookings': {
    allowed: SHIPPER_OFFICE,
    sharedIdFields: ['slotId'],
    createRequest: async ({ shipper, carrier }) => {
      const draft = await addDraft(shipper);
      const slot = await addSlot(carrier, await addTruck(carrier));
      const { price } = calculatePrice(slot, draft.distanceKm);
      return { body: { deliveryId: draft.id, slotId: slot.id, expectedPrice: price } };
    },
  },
  'POST /v1/bookings/:id/accept': {
    allowed: CARRIER_OFFICE,
    createRequest: buildRequestFactory(createPendingBooking, buildAssignment),
  },
  'POST /v1/bookings/:id/decline': {
    allowed: CARRIER_OFFICE,
    createRequest: buildRequestFactory(createPendingBooking, () => ({ reason: 'The truck is in repair.' })),
  },
  'POST /v1/bookings/:id/cancel': {
    allowed: SHIPPER_OFFICE,
    createRequest: buildRequestFactory(createAssignedJob),
  },
  'POST /v1/bookings/:id/hand-back': {
    allowed: CARRIER_OFFICE,
    createRequest: buildRequestFactory(createAssignedJob, () => ({ reason: 'The truck is in repair.' })),
  },
  'PATCH /v1/bookings/:id': {
    allowed: CARRIER_OFFICE,
    createRequest: buildRequestFactory(createAssignedJob, buildAssignment),
  },
};
