import { getInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { createOnboardingLink } from '@fleetbook/mobile/src/features/payments/payments.api';
import { createStripeGateway } from '@fleetbook/server/adapters/stripe/stripe-gateway';
import { pino } from 'pino';
import { afterAll, beforeEach } from 'vitest';

import { createCarrier } from '../../support/server/factories';
import { createIssuedInvoice } from '../../support/server/invoice-factories';
import { startLoopbackStripe, STRIPE_SECRETS } from '../../support/server/loopback-stripe';
import { createPendingPayment } from '../../support/server/payment-factories';
import { startTestServer } from '../../support/server/test-server';

/** Starts a test server whose gateway is the real Stripe adapter, connected to a loopback Stripe. */
export async function startStripeTestServer() {
  const logLines = [];
  const stripe = await startLoopbackStripe();
  const server = await startTestServer((context) => {
    // It has no serializer that drops an error's fields, so it logs more than the server's own logger.
    const logger = pino({ level: 'trace' }, { write: (line) => logLines.push(line) });
    context.logger = logger;
    context.paymentGateway = createStripeGateway({ ...STRIPE_SECRETS, apiUrl: stripe.url, logger });
  });
  beforeEach(stripe.reset);
  afterAll(stripe.close);

  return { ...server, stripe, logLines };
}

export async function createOnboardedCarrier(server, overrides = {}, status = 'active') {
  const carrier = await createCarrier(server, overrides);
  const accountId = (await createOnboardingLink(carrier)).url.split('/').at(-1);
  server.stripe.setCardPaymentsStatus(accountId, status);
  return { ...carrier, accountId };
}

export async function createPayableInvoice(server) {
  return createIssuedInvoice(server, { carrier: await createOnboardedCarrier(server) });
}

export async function createUnconfirmedPayment(server) {
  return createPendingPayment(server, { carrier: await createOnboardedCarrier(server) });
}

export async function readInvoiceState({ shipper, invoice }) {
  return (await getInvoice(shipper, invoice.id)).state;
}
