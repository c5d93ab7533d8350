import { createIssuedInvoice } from '../../../support/server/invoice-factories';
import { BOTH_OFFICES } from '../actors';
import type { RouteTable } from '../route-table';

export const ROUTES: RouteTable = {
  'GET /v1/invoices/:id/waiting-evidence': {
    allowed: BOTH_OFFICES,
    createRequest: async (parties) => ({
      params: { id: (await createIssuedInvoice(parties.server, parties)).invoice.id },
    }),
  },
};
