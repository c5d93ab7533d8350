import { createPageSchema, type Page, type PageQuery } from '@fleetbook/domain/common/common.schemas';
import {
  type CardAccount,
  cardAccountSchema,
  type CardPaymentInput,
  type OnboardingLink,
  onboardingLinkSchema,
  type Payment,
  type PaymentOptions,
  paymentOptionsSchema,
  paymentSchema,
  type TransferInput,
} from '@fleetbook/domain/payments/payments.schemas';

import type { ApiClient } from '../../sync/api-client';

/** For a request in which the server waits for the gateway, which waits for the bank. */
const GATEWAY_TIMEOUT_MS = 60_000;

export type PaymentKey = Pick<Payment, 'id' | 'invoiceId'>;

export function listPayments(
  client: ApiClient,
  invoiceId: string,
  query: Partial<PageQuery> = {},
): Promise<Page<Payment>> {
  return client.send({
    method: 'GET',
    path: `/v1/invoices/${invoiceId}/payments`,
    query,
    responseSchema: createPageSchema(paymentSchema),
  });
}

export function getPaymentOptions(client: ApiClient, invoiceId: string): Promise<PaymentOptions> {
  return client.send({
    method: 'GET',
    path: `/v1/invoices/${invoiceId}/payment-options`,
    responseSchema: paymentOptionsSchema,
    timeoutMs: GATEWAY_TIMEOUT_MS,
  });
}

export function payByCard(client: ApiClient, invoiceId: string, input: CardPaymentInput): Promise<Payment> {
  return client.send({
    method: 'POST',
    path: `/v1/invoices/${invoiceId}/payments`,
    body: input,
    responseSchema: paymentSchema,
    timeoutMs: GATEWAY_TIMEOUT_MS,
  });
}

export function recordTransfer(client: ApiClient, invoiceId: string, input: TransferInput): Promise<Payment> {
  return client.send({
    method: 'POST',
    path: `/v1/invoices/${invoiceId}/transfers`,
    body: input,
    responseSchema: paymentSchema,
  });
}

function sendPaymentAction(
  client: ApiClient,
  { id, invoiceId }: PaymentKey,
  action: string,
): Promise<Payment> {
  return client.send({
    method: 'POST',
    path: `/v1/invoices/${invoiceId}/payments/${id}/${action}`,
    responseSchema: paymentSchema,
    timeoutMs: GATEWAY_TIMEOUT_MS,
  });
}

export function refreshPayment(client: ApiClient, payment: PaymentKey): Promise<Payment> {
  return sendPaymentAction(client, payment, 'refresh');
}

export function cancelPayment(client: ApiClient, payment: PaymentKey): Promise<Payment> {
  return sendPaymentAction(client, payment, 'cancel');
}

export function reverseTransfer(client: ApiClient, payment: PaymentKey): Promise<Payment> {
  return sendPaymentAction(client, payment, 'reverse');
}

export function getCardAccount(client: ApiClient): Promise<CardAccount> {
  return client.send({
    method: 'GET',
    path: '/v1/card-account',
    responseSchema: cardAccountSchema,
    timeoutMs: GATEWAY_TIMEOUT_MS,
  });
}

export function createOnboardingLink(client: ApiClient): Promise<OnboardingLink> {
  return client.send({
    method: 'POST',
    path: '/v1/card-account/onboarding-links',
    responseSchema: onboardingLinkSchema,
    timeoutMs: GATEWAY_TIMEOUT_MS,
  });
}
