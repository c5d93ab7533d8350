import {
  createOnboardingLink,
  getCardAccount,
  getPaymentOptions,
} from '@fleetbook/mobile/src/features/payments/payments.api';
import { describe, expect, test } from 'vitest';

import { addMember, createCarrier } from '../../support/server/factories';
import { createIssuedInvoice } from '../../support/server/invoice-factories';
import { payInvoice } from '../../support/server/payment-factories';
import { createOnboardedCarrier, startStripeTestServer } from './stripe-test-server';

const server = await startStripeTestServer();
const { stripe } = server;

describe('onboarding', () => {
  test('creates one account for direct charges, however many links are asked for', async () => {
    const carrier = await createOnboardedCarrier(server);

    await createOnboardingLink(carrier);

    expect(stripe.requests.filter(({ path }) => path === '/v2/core/accounts')).toMatchObject([
      {
        params: {
          dashboard: 'full',
          identity: { country: 'pl' },
          defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
          configuration: { merchant: { capabilities: { card_payments: { requested: true } } } },
        },
      },
    ]);
  });

  test('leads from the onboarding’s return address back to the app', async () => {
    await createOnboardedCarrier(server);
    const { pathname } = new URL(stripe.requests.at(-1).params.use_case.account_onboarding.return_url);

    const response = await fetch(`${server.url}${pathname}`, { redirect: 'manual' });

    expect(response.headers.get('location')).toBe('fleetbook://account/card-payments');
  });

  test.each([
    ['restricted', 'incomplete'],
    ['pending', 'inReview'],
    ['active', 'active'],
    ['rejected', 'rejected'],
  ])('reports the capability status "%s" as "%s"', async (capabilityStatus, status) => {
    expect(await getCardAccount(await createOnboardedCarrier(server, {}, capabilityStatus))).toEqual({
      status,
    });
  });

  test('refuses a link to a manager', async () => {
    const manager = await addMember(await createCarrier(server), { role: 'carrierManager' });

    await expect(createOnboardingLink(manager)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('offers no card payment for a carrier without an account', async () => {
    const { shipper, invoice } = await createIssuedInvoice(server);

    expect(await getPaymentOptions(shipper, invoice.id)).toEqual({ acceptsCards: false });
  });

  test('refuses to charge for a carrier that is still in review', async () => {
    const job = await createIssuedInvoice(server, {
      carrier: await createOnboardedCarrier(server, {}, 'pending'),
    });

    await expect(payInvoice(job)).rejects.toMatchObject({ code: 'card-payment-unavailable' });
  });
});
