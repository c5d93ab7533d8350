import { addDraft, buildDeliveryInput, createAssignedJob } from '../../../support/server/factories';
import { ALL_MEMBERS, JOB_PARTIES, SHIPPER_OFFICE } from '../actors';
import type { RouteTable } from '../route-table';

async function createJobRequest(parties) {
  return { params: { id: (await createAssignedJob(parties.server, parties)).delivery.id } };
}

async function createDraftRequest({ shipper }) {
  return { params: { id: (await addDraft(shipper)).id } };
}

export const ROUTES: RouteTable = {
  'GET /v1/deliveries': { allowed: ALL_MEMBERS, createRequest: createJobRequest },
  'GET /v1/delivery-counts': { allowed: ALL_MEMBERS },
  'GET /v1/deliveries/:id': { allowed: JOB_PARTIES, createRequest: createJobRequest },
  'POST /v1/deliveries': {
    allowed: [...SHIPPER_OFFICE, 'foreignShipper'],
    createRequest: ({ server }) => ({ body: buildDeliveryInput(server) }),
  },
  'PATCH /v1/deliveries/:id': {
    allowed: SHIPPER_OFFICE,
    createRequest: async (parties) => ({
      ...(await createDraftRequest(parties)),
      body: buildDeliveryInput(parties.server),
    }),
  },
  'DELETE /v1/deliveries/:id': { allowed: SHIPPER_OFFICE, createRequest: createDraftRequest },
  'POST /v1/deliveries/:id/cancel': { allowed: SHIPPER_OFFICE, createRequest: createJobRequest },
};
