import { createCounteredBooking } from '../../../support/server/counter-offer-factories';
import { addDriverRecord, createAssignedJob, createPendingBooking } from '../../../support/server/factories';
import { BOTH_OFFICES, CARRIER_OFFICE, SHIPPER_OFFICE } from '../actors';
import type { RouteTable } from '../route-table';
import { buildRequestFactory } from './bookings';

export const ROUTES: RouteTable = {
  'POST /v1/bookings/:id/counter-offer': {
    allowed: CARRIER_OFFICE,
    createRequest: buildRequestFactory(createPendingBooking, async ({ carrier }) => ({
      price: '910.00',
      note: 'Tolls',
      driverId: (await addDriverRecord(carrier)).id,
    })),
  },
  'POST /v1/bookings/:id/counter-offer/accept': {
    allowed: SHIPPER_OFFICE,
    createRequest: buildRequestFactory(createCounteredBooking),
  },
  'POST /v1/bookings/:id/counter-offer/decline': {
    allowed: SHIPPER_OFFICE,
    createRequest: buildRequestFactory(createCounteredBooking),
  },
  'GET /v1/bookings/:id/confirmation': {
    allowed: BOTH_OFFICES,
    createRequest: buildRequestFactory(createAssignedJob),
  },
};
