import { CONFIRMATION_TIMEOUT_MINUTES } from '@fleetbook/domain/payments/payments.schemas';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { ServerContext } from '../../context';
import type { ChargeReference, ChargeState } from '../../ports/payment-gateway';
import { callGateway } from './gateway-access';
import { type PaymentRow, savePayment } from './payments.queries';
import { recordChargeState, updatePendingPayment } from './record-charge';

/** Longer than a Pay request can run. A charge that has no card by then belongs to an interrupted request. */
const SUBMISSION_TIMEOUT_MINUTES = 2;

function getChargeReference({ id, gatewayAccountId, processorId }: PaymentRow): ChargeReference | undefined {
  if (gatewayAccountId === null || processorId === null) return undefined;
  return { paymentId: id, accountId: gatewayAccountId, processorId };
}

function isAbandoned({ status }: ChargeState, ageMinutes: number): boolean {
  if (status === 'succeeded' || status === 'failed') return false;
  return ageMinutes >= (status === 'created' ? SUBMISSION_TIMEOUT_MINUTES : CONFIRMATION_TIMEOUT_MINUTES);
}

/** Brings a pending payment up to date with the gateway, and cancels it if it was abandoned. */
export async function reconcilePayment(context: ServerContext, payment: PaymentRow): Promise<PaymentRow> {
  if (payment.status !== 'pending') return payment;

  const charge = getChargeReference(payment);
  const state = charge
    ? await callGateway(context, (gateway) => gateway.getCharge(charge))
    : ({ status: 'created' } as const);
  const ageMinutes = differenceInMinutes(context.clock.now(), payment.at);
  return isAbandoned(state, ageMinutes)
    ? cancelPendingPayment(context, payment)
    : recordChargeState(context, payment, state);
}

/** The payment fails only once it is certain that no money can move. It can also turn out to have succeeded. */
export async function cancelPendingPayment(context: ServerContext, payment: PaymentRow): Promise<PaymentRow> {
  // The Pay request submits no card to a payment that failed before its `processorId` was stored.
  const current = await updatePendingPayment(context, payment, async (transaction, locked) =>
    locked.processorId === null
      ? savePayment(transaction, locked.id, { status: 'failed', failureReason: 'cancelled' })
      : locked,
  );
  const charge = getChargeReference(current);
  if (current.status !== 'pending' || charge === undefined) return current;

  return recordChargeState(
    context,
    current,
    await callGateway(context, (gateway) => gateway.cancelCharge(charge)),
  );
}
