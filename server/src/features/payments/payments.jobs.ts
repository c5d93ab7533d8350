import type { ServerContext } from '../../context';
import { readPendingPayments } from './payments.queries';
import { reconcilePayment } from './reconcile-payment';

export async function sweepPendingPayments(context: ServerContext): Promise<void> {
  for (const payment of await readPendingPayments(context.database)) {
    await reconcilePayment(context, payment).catch((error: unknown) =>
      context.logger.error({ err: error, paymentId: payment.id }, 'Cannot reconcile a pending payment'),
    );
  }
}
