import { createAssignedJob } from '../../../support/server/factories';
import { shareJob } from '../../../support/server/tracking-link-factories';
import { EVERYONE, SHIPPER_OFFICE } from '../actors';
import type { RouteTable } from '../route-table';

async function createDeliveryRequest(parties) {
  return { params: { id: (await createAssignedJob(parties.server, parties)).delivery.id } };
}

export const ROUTES: RouteTable = {
  'GET /v1/deliveries/:id/tracking-link': { allowed: SHIPPER_OFFICE, createRequest: createDeliveryRequest },
  'POST /v1/deliveries/:id/tracking-link': { allowed: SHIPPER_OFFICE, createRequest: createDeliveryRequest },
  'DELETE /v1/deliveries/:id/tracking-link': {
    allowed: SHIPPER_OFFICE,
    createRequest: createDeliveryRequest,
  },
  'GET /track/:token': {
    allowed: EVERYONE,
    createRequest: async (parties) => {
      const url = await shareJob(await createAssignedJob(parties.server, parties));
      return { params: { token: url.split('/').at(-1) } };
    },
  },
};
