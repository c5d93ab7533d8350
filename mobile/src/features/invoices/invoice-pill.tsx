import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import type { ComponentProps, ReactElement } from 'react';

import { type Formatter, useFormatter } from '../../ui/format/use-formatter';
import { useNow } from '../../ui/format/use-now';
import { countCalendarDays, toCalendarDate } from '../../ui/format/wall-clock';
import { Pill } from '../../ui/pill';

const REFRESH_INTERVAL_MS = 60_000;

function describeState(invoice: Invoice, now: Date, formatter: Formatter): ComponentProps<typeof Pill> {
  const { state, dueDate, paidAt, carrier } = invoice;
  if (state === 'draft') return { label: 'Draft', tone: 'neutral' };
  if (state === 'void') return { label: 'Void', tone: 'neutral' };
  if (state === 'paid') {
    const paidDate = paidAt && formatter.formatCalendarDate(toCalendarDate(paidAt, carrier.timeZone));
    return { label: paidDate ? `Paid ${paidDate}` : 'Paid', tone: 'success' };
  }
  if (invoice.hasPendingPayment) return { label: 'Payment pending', tone: 'accent' };
  if (state === 'issued') return { label: `Due ${formatter.formatCalendarDate(dueDate)}`, tone: 'warning' };

  const dayCount = countCalendarDays(dueDate, toCalendarDate(now, carrier.timeZone));
  return {
    label: dayCount > 0 ? `${formatter.formatCount(dayCount, 'day')} overdue` : 'Overdue',
    tone: 'danger',
  };
}

export function InvoicePill({ invoice }: { invoice: Invoice }): ReactElement {
  const now = useNow(REFRESH_INTERVAL_MS);
  const formatter = useFormatter();
  return <Pill {...describeState(invoice, now, formatter)} />;
}
