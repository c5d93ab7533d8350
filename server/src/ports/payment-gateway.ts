import type { IncomingHttpHeaders } from 'node:http';

import type { Currency } from '@fleetbook/domain/common/money';
import type { Company } from '@fleetbook/domain/companies/companies.schemas';
import type { Card } from '@fleetbook/domain/payments/card';
import type { FailureReason } from '@fleetbook/domain/payments/payments.schemas';

export interface GatewayAccount {
  id: string;
  status: 'incomplete' | 'inReview' | 'active' | 'rejected';
}

export interface ChargeRequest {
  paymentId: string;
  accountId: string;
  amount: string;
  currency: Currency;
  description: string;
}

export interface ChargeReference {
  paymentId: string;
  accountId: string;
  processorId: string;
}

export interface ChargeFailure {
  status: 'failed';
  failureReason: FailureReason;
}

export type ChargeState =
  /** No card has reached the charge. */
  | { status: 'created' }
  | { status: 'processing' }
  | { status: 'needsConfirmation'; confirmationUrl: string }
  | { status: 'succeeded'; amount: string; currency: string }
  | ChargeFailure;

/** Charges cards into a carrier's account. A rejected promise means that the outcome is unknown. */
export interface PaymentGateway {
  /** `accountId` is the stored id, if there is one. Resolves to undefined for a carrier without an account. */
  findAccount: (accountId: string | undefined) => Promise<GatewayAccount | undefined>;
  createAccount: (company: Company, contactEmail: string) => Promise<string>;
  createOnboardingUrl: (accountId: string, returnUrl: string) => Promise<string>;
  /** Moves no money, so the caller can store `processorId` before any does. */
  createCharge: (
    request: ChargeRequest,
  ) => Promise<{ status: 'created'; processorId: string } | ChargeFailure>;
  submitCard: (charge: ChargeReference, card: Card, returnUrl: string) => Promise<ChargeState>;
  getCharge: (charge: ChargeReference) => Promise<ChargeState>;
  /** Resolves to the state afterwards, which is not `failed` if it was too late to cancel. */
  cancelCharge: (charge: ChargeReference) => Promise<ChargeState>;
  /** Returns the `processorId` that an event is about, if any. Throws `invalid-signature` for a forged one. */
  verifyWebhook: (rawBody: Buffer, headers: IncomingHttpHeaders) => string | undefined;
}
