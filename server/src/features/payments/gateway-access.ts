import { ApiError } from '@fleetbook/domain/common/errors';

import type { ServerContext } from '../../context';
import type { GatewayAccount, PaymentGateway } from '../../ports/payment-gateway';
import { findGatewayAccountId } from './payments.queries';

export function requireGateway({ paymentGateway }: ServerContext): PaymentGateway {
  if (paymentGateway === null) {
    throw new ApiError('card-payment-unavailable', 'This server has no payment gateway configured');
  }
  return paymentGateway;
}

/** Logs a failure of `request`, and reports it as `service-unavailable`. */
export async function callGateway<Result>(
  context: ServerContext,
  request: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result> {
  return request(requireGateway(context)).catch((error: unknown) => {
    context.logger.error({ err: error }, 'A payment gateway request failed');
    throw new ApiError('service-unavailable', 'The payment gateway did not complete the request');
  });
}

export async function findCarrierAccount(
  context: ServerContext,
  carrierId: string,
): Promise<GatewayAccount | undefined> {
  if (context.paymentGateway === null) return undefined;
  const accountId = await findGatewayAccountId(context.database, carrierId);
  return callGateway(context, (gateway) => gateway.findAccount(accountId));
}
