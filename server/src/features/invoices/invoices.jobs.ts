import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { getUnpaidState } from '@fleetbook/domain/invoices/invoice-states';

import type { ServerContext } from '../../context';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { applyInvoiceChange } from './invoice-changes';
import { lockInvoiceById, readIssuedInvoiceIdsDueBy } from './invoices.queries';

export async function sweepOverdueInvoices({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();

  // No zone is a whole day ahead of UTC, so an invoice due after the UTC date cannot be overdue.
  for (const invoiceId of await readIssuedInvoiceIdsDueBy(database, getLocalDate(now, 'UTC'))) {
    await database.transaction().execute(async (transaction) => {
      const invoice = await lockInvoiceById(transaction, invoiceId);
      if (invoice.state !== 'issued' || getUnpaidState(invoice, now) !== 'overdue') return;

      await applyInvoiceChange(transaction, invoiceId, { state: 'overdue' });
      await enqueueNotification(transaction, { type: 'invoiceOverdue', invoiceId, actorUid: null });
    });
  }
}
