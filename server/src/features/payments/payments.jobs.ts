import { addSeconds } from 'date-fns';

import type { ServerContext } from '../../context';
import { readPendingPayments } from './payments.queries';
import { reconcilePayment } from './reconcile-payment';

/** While the gateway hangs, longer sweeps would overlap until they occupy every worker. */
const MAX_SWEEP_DURATION_SECONDS = 30;

export async function sweepPendingPayments(context: ServerContext): Promise<void> {
  const deadline = addSeconds(context.clock.now(), MAX_SWEEP_DURATION_SECONDS);
  for (const payment of await readPendingPayments(context.database)) {
    if (context.clock.now() > deadline) return;
    await reconcilePayment(context, payment).catch((error: unknown) =>
      context.logger.error({ err: error, paymentId: payment.id }, 'Cannot reconcile a pending payment'),
    );
  }
}
