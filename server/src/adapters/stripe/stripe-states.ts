import type { FailureReason } from '@fleetbook/domain/payments/payments.schemas';
import type Stripe from 'stripe';

import type { ChargeFailure, ChargeState, GatewayAccount } from '../../ports/payment-gateway';
import { convertFromStripeAmount } from './stripe-amounts';

/** A lost, stolen or fraudulent card has no entry: Stripe advises showing it as a plain decline. */
const FAILURE_REASON_BY_CODE: Record<string, FailureReason> = {
  insufficient_funds: 'insufficientFunds',
  card_velocity_exceeded: 'insufficientFunds',
  withdrawal_count_limit_exceeded: 'insufficientFunds',
  expired_card: 'expiredCard',
  invalid_expiry_month: 'expiredCard',
  invalid_expiry_year: 'expiredCard',
  incorrect_number: 'incorrectNumber',
  invalid_number: 'incorrectNumber',
  incorrect_cvc: 'incorrectCvc',
  invalid_cvc: 'incorrectCvc',
  card_not_supported: 'unsupportedCard',
  currency_not_supported: 'unsupportedCard',
  amount_too_small: 'amountOutOfRange',
  amount_too_large: 'amountOutOfRange',
  authentication_required: 'confirmationFailed',
  payment_intent_authentication_failure: 'confirmationFailed',
  processing_error: 'processorError',
};

export function convertFailure(
  { code, decline_code }: { code?: string; decline_code?: string },
  defaultReason: FailureReason,
): ChargeFailure {
  const reason = FAILURE_REASON_BY_CODE[decline_code ?? ''] ?? FAILURE_REASON_BY_CODE[code ?? ''];
  return { status: 'failed', failureReason: reason ?? defaultReason };
}

export function convertIntent(intent: Stripe.PaymentIntent): ChargeState {
  switch (intent.status) {
    case 'succeeded':
      return {
        status: 'succeeded',
        amount: convertFromStripeAmount(intent.amount_received, intent.currency),
        currency: intent.currency.toUpperCase(),
      };
    case 'canceled':
      return { status: 'failed', failureReason: 'cancelled' };
    case 'requires_payment_method':
      return intent.last_payment_error
        ? convertFailure(intent.last_payment_error, 'declined')
        : { status: 'created' };
    case 'requires_action': {
      const confirmationUrl = intent.next_action?.redirect_to_url?.url;
      return confirmationUrl ? { status: 'needsConfirmation', confirmationUrl } : { status: 'processing' };
    }
    default:
      return { status: 'processing' };
  }
}

export function convertAccount({ id, configuration }: Stripe.V2.Core.Account): GatewayAccount {
  switch (configuration?.merchant?.capabilities?.card_payments?.status) {
    case 'active':
      return { id, status: 'active' };
    case 'pending':
      return { id, status: 'inReview' };
    case 'rejected':
    case 'unsupported':
      return { id, status: 'rejected' };
    default:
      return { id, status: 'incomplete' };
  }
}
