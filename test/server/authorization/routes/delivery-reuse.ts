import { addDraft } from '../../../support/server/factories';
import { SHIPPER_OFFICE } from '../actors';
import type { RouteTable } from '../route-table';

export const ROUTES: RouteTable = {
  'POST /v1/deliveries/:id/repeats': {
    allowed: SHIPPER_OFFICE,
    createRequest: async ({ shipper }) => ({ params: { id: (await addDraft(shipper)).id }, body: {} }),
  },
  'GET /v1/earlier-stops': {
    allowed: [...SHIPPER_OFFICE, 'foreignShipper'],
    createRequest: async () => ({ query: { query: 'Annopol' } }),
  },
};
