import { TEST_CARDS } from '../../../../dev/fakes/server/test-cards';
import { createIssuedInvoice } from '../../../support/server/invoice-factories';
import { createPendingPayment, createRecordedTransfer } from '../../../support/server/payment-factories';
import { BOTH_OFFICES, CARRIER_OFFICE, EVERYONE, SHIPPER_OFFICE } from '../actors';
import type { RouteTable } from '../route-table';

function buildRequestFactory(createJob, buildBody?) {
  return async (parties) => {
    const { invoice, payment } = await createJob(parties.server, parties);
    return { params: { id: invoice.id, paymentId: payment?.id }, body: buildBody?.(invoice) };
  };
}

const PAYER_ACTION = { allowed: SHIPPER_OFFICE, createRequest: buildRequestFactory(createPendingPayment) };

export const ROUTES: RouteTable = {
  'GET /v1/invoices/:id/payments': { ...PAYER_ACTION, allowed: BOTH_OFFICES },
  'GET /v1/invoices/:id/payment-options': {
    allowed: BOTH_OFFICES,
    createRequest: buildRequestFactory(createIssuedInvoice),
  },
  'POST /v1/invoices/:id/payments': {
    allowed: SHIPPER_OFFICE,
    createRequest: buildRequestFactory(createIssuedInvoice, () => ({ card: TEST_CARDS.accepted })),
  },
  'POST /v1/invoices/:id/payments/:paymentId/refresh': PAYER_ACTION,
  'POST /v1/invoices/:id/payments/:paymentId/cancel': PAYER_ACTION,
  'POST /v1/invoices/:id/payments/:paymentId/reverse': {
    allowed: CARRIER_OFFICE,
    createRequest: buildRequestFactory(createRecordedTransfer),
  },
  'POST /v1/invoices/:id/transfers': {
    allowed: CARRIER_OFFICE,
    createRequest: buildRequestFactory(createIssuedInvoice, ({ issueDate }) => ({ receivedDate: issueDate })),
  },
  'GET /v1/card-account': { allowed: [...CARRIER_OFFICE, 'foreignCarrier'] },
  'POST /v1/card-account/onboarding-links': { allowed: ['carrier', 'foreignCarrier'] },
  'GET /v1/card-account/return': { allowed: EVERYONE, status: 302 },
  // Only the gateway's signature admits a caller, whoever is signed in.
  'POST /v1/webhooks/payments': { allowed: EVERYONE, status: 400, createRequest: () => ({ body: {} }) },
};
