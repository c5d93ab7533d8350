import { ApiError } from '@fleetbook/domain/common/errors';
import { type Card, parseExpiry } from '@fleetbook/domain/payments/card';
import type { Logger } from 'pino';
import Stripe from 'stripe';

import type {
  ChargeFailure,
  ChargeReference,
  ChargeState,
  PaymentGateway,
} from '../../ports/payment-gateway';
import { convertToStripeAmount } from './stripe-amounts';
import { convertAccount, convertFailure, convertIntent } from './stripe-states';

/** The client's default of 80 seconds, tried three times, is far longer than a payer waits. */
const TIMEOUT_MS = 10_000;

interface StripeGatewayOptions {
  apiUrl: string;
  secretKey: string;
  webhookSecret: string;
  logger: Logger;
}

function createClient({ apiUrl, secretKey }: StripeGatewayOptions): Stripe {
  const { hostname, port, protocol } = new URL(apiUrl);
  return new Stripe(secretKey, {
    host: hostname,
    port: port || (protocol === 'http:' ? 80 : 443),
    protocol: protocol === 'http:' ? 'http' : 'https',
    timeout: TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
  });
}

function createRequestOptions(
  { paymentId, accountId }: Pick<ChargeReference, 'paymentId' | 'accountId'>,
  step: 'intent' | 'method' | 'confirm',
): Stripe.RequestOptions {
  return { stripeAccount: accountId, idempotencyKey: `${paymentId}:${step}` };
}

function createCardParams({ number, expiry, cvc }: Card): Stripe.PaymentMethodCreateParams {
  const date = parseExpiry(expiry);
  return { type: 'card', card: { number, cvc, exp_month: date?.month, exp_year: date?.year } };
}

function isCardError(error: unknown): error is Stripe.errors.StripeError {
  return error instanceof Stripe.errors.StripeError && error.rawType === 'card_error';
}

/** Direct charges to the carrier's connected account. */
export function createStripeGateway(options: StripeGatewayOptions): PaymentGateway {
  const stripe = createClient(options);

  /** For a step before the confirmation, whose failure cannot have moved money. */
  function convertPreparationError(error: unknown): ChargeFailure {
    if (isCardError(error)) return convertFailure(error, 'declined');
    if (!(error instanceof Stripe.errors.StripeError)) throw error;

    // Stripe's message is left out, because it can quote a parameter, such as the card number.
    const { type, code, param, statusCode, requestId } = error;
    options.logger.error({ type, code, param, statusCode, requestId }, 'A Stripe request failed');
    return convertFailure(error, 'processorError');
  }

  async function getCharge({ processorId, accountId }: ChargeReference): Promise<ChargeState> {
    return convertIntent(await stripe.paymentIntents.retrieve(processorId, {}, { stripeAccount: accountId }));
  }

  return {
    async findAccount(accountId) {
      if (accountId === undefined) return undefined;
      const account = await stripe.v2.core.accounts.retrieve(accountId, {
        include: ['configuration.merchant'],
      });
      return convertAccount(account);
    },

    async createAccount(company, contactEmail) {
      const account = await stripe.v2.core.accounts.create({
        display_name: company.name,
        contact_email: contactEmail,
        identity: { country: company.address.country.toLowerCase() },
        dashboard: 'full',
        defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
        configuration: { merchant: { capabilities: { card_payments: { requested: true } } } },
        metadata: { company_id: company.id },
      });
      return account.id;
    },

    async createOnboardingUrl(accountId, returnUrl) {
      const link = await stripe.v2.core.accountLinks.create({
        account: accountId,
        use_case: {
          type: 'account_onboarding',
          account_onboarding: { refresh_url: returnUrl, return_url: returnUrl },
        },
      });
      return link.url;
    },

    createCharge(request) {
      const params: Stripe.PaymentIntentCreateParams = {
        amount: convertToStripeAmount(request.amount, request.currency),
        currency: request.currency.toLowerCase(),
        description: request.description,
        allowed_payment_method_types: ['card'],
        metadata: { payment_id: request.paymentId },
      };
      return stripe.paymentIntents
        .create(params, createRequestOptions(request, 'intent'))
        .then(({ id }) => ({ status: 'created' as const, processorId: id }), convertPreparationError);
    },

    async submitCard(charge, card, returnUrl) {
      let method: Stripe.PaymentMethod;
      try {
        method = await stripe.paymentMethods.create(
          createCardParams(card),
          createRequestOptions(charge, 'method'),
        );
      } catch (error) {
        return convertPreparationError(error);
      }

      try {
        const params = { payment_method: method.id, return_url: returnUrl };
        return convertIntent(
          await stripe.paymentIntents.confirm(
            charge.processorId,
            params,
            createRequestOptions(charge, 'confirm'),
          ),
        );
      } catch (error) {
        if (isCardError(error)) return convertFailure(error, 'declined');
        throw error;
      }
    },

    getCharge,

    async cancelCharge(charge) {
      try {
        return convertIntent(
          await stripe.paymentIntents.cancel(charge.processorId, {}, { stripeAccount: charge.accountId }),
        );
      } catch (error) {
        // Stripe refuses to cancel an intent that has succeeded or is already canceled.
        if (error instanceof Stripe.errors.StripeInvalidRequestError) return getCharge(charge);
        throw error;
      }
    },

    verifyWebhook(rawBody, headers) {
      try {
        const signature = String(headers['stripe-signature']);
        const { object } = stripe.webhooks.constructEvent(rawBody, signature, options.webhookSecret).data;
        return object.object === 'payment_intent' ? object.id : undefined;
      } catch (error) {
        if (!(error instanceof Stripe.errors.StripeSignatureVerificationError)) throw error;
        throw new ApiError('invalid-signature', 'The Stripe-Signature header does not match the body');
      }
    },
  };
}
