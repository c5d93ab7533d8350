import { addDraft, createPendingBooking } from '../../../support/server/factories';
import { SHIPPER_OFFICE } from '../actors';
import type { RouteTable } from '../route-table';

export const ROUTES: RouteTable = {
  'GET /v1/deliveries/:id/capacity': {
    allowed: SHIPPER_OFFICE,
    createRequest: async (parties) => ({
      params: { id: (await createPendingBooking(parties.server, parties)).delivery.id },
    }),
  },
  'GET /v1/deliveries/:id/capacity-hints': {
    allowed: SHIPPER_OFFICE,
    createRequest: async ({ shipper }) => ({ params: { id: (await addDraft(shipper)).id } }),
  },
  'PUT /v1/deliveries/:id/capacity-alert': {
    allowed: SHIPPER_OFFICE,
    createRequest: async ({ shipper }) => ({
      params: { id: (await addDraft(shipper)).id },
      body: { isOn: true },
    }),
  },
};
