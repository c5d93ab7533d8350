import { createJobInStatus } from '../../../support/server/factories';
import { createDraftInvoice, createIssuedInvoice } from '../../../support/server/invoice-factories';
import { BOTH_OFFICES, CARRIER_OFFICE, FOREIGN_ADMINS } from '../actors';
import type { RouteTable } from '../route-table';

async function createDraftRequest(parties) {
  return { params: { id: (await createDraftInvoice(parties.server, parties)).invoice.id } };
}

async function createIssuedRequest(parties) {
  return { params: { id: (await createIssuedInvoice(parties.server, parties)).invoice.id } };
}

async function addDeliveredJob(parties) {
  return (await createJobInStatus(parties.server, 'delivered', parties)).booking.id;
}

export const ROUTES: RouteTable = {
  'GET /v1/invoices': { allowed: [...BOTH_OFFICES, ...FOREIGN_ADMINS], createRequest: createIssuedRequest },
  'GET /v1/invoices/summary': { allowed: [...BOTH_OFFICES, ...FOREIGN_ADMINS] },
  'GET /v1/uninvoiced-jobs': {
    allowed: [...CARRIER_OFFICE, 'foreignCarrier'],
    createRequest: (parties) => addDeliveredJob(parties).then(() => ({})),
  },
  'GET /v1/invoices/:id': { allowed: BOTH_OFFICES, createRequest: createIssuedRequest },
  'GET /v1/invoices/:id/pdf': { allowed: BOTH_OFFICES, createRequest: createIssuedRequest },
  'POST /v1/invoices': {
    allowed: CARRIER_OFFICE,
    createRequest: async (parties) => ({ body: { bookingId: await addDeliveredJob(parties) } }),
  },
  'PATCH /v1/invoices/:id': {
    allowed: CARRIER_OFFICE,
    createRequest: async (parties) => ({
      ...(await createDraftRequest(parties)),
      body: { lines: [{ label: 'Freight', qty: 1, unitPrice: '840.00' }], taxRate: '0.23' },
    }),
  },
  'DELETE /v1/invoices/:id': { allowed: CARRIER_OFFICE, createRequest: createDraftRequest },
  'POST /v1/invoices/:id/issue': { allowed: CARRIER_OFFICE, createRequest: createDraftRequest },
  'POST /v1/invoices/:id/void': { allowed: CARRIER_OFFICE, createRequest: createIssuedRequest },
};
