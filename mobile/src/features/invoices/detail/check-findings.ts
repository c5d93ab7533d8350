import { calculateFreightDifference, type WaitingCheck } from '@fleetbook/domain/invoices/invoice-check';
import { calculateLineAmount } from '@fleetbook/domain/invoices/invoice-totals';
import type { Invoice, InvoiceLine } from '@fleetbook/domain/invoices/invoices.schemas';
import type { Presence } from '@fleetbook/domain/waiting/waiting.schemas';
import type Big from 'big.js';

import type { Formatter } from '../../../ui/format/use-formatter';
import { STOP_LABELS } from '../../deliveries/delivery-labels';
import { describeBillableTime } from '../../waiting/time-on-site';
import type { Finding } from './check-row';

const PRESENCE_FINDINGS: Record<Presence, Finding> = {
  confirmed: { outcome: 'match', title: 'Location confirms the truck was there' },
  townOnly: {
    outcome: 'unknown',
    title: 'Town confirmed, site not confirmed',
    detail: 'The truck stood in one place in or near the town. The stop’s pin marks only the town centre.',
  },
  elsewhere: {
    outcome: 'mismatch',
    title: 'Not confirmed by location',
    detail: 'The truck was somewhere else for some or all of this time.',
  },
  incomplete: {
    outcome: 'unknown',
    title: 'Not confirmed by location',
    detail: 'The driver’s phone sent a position for only part of this time.',
  },
  noLocation: {
    outcome: 'unknown',
    title: 'Not confirmed by location',
    detail: 'The driver’s phone sent no precise position during this time.',
  },
};

/** "€62.86 above" */
function formatDifference(difference: Big, { currency }: Invoice, formatter: Formatter): string {
  return `${formatter.formatMoney(difference.abs().toFixed(), currency)} ${difference.gt(0) ? 'above' : 'below'}`;
}

export function describeFreight(invoice: Invoice, formatter: Formatter): Finding {
  const difference = calculateFreightDifference(invoice);
  if (difference.eq(0)) return { outcome: 'match', title: 'Freight matches the booked price' };

  const bookedPrice = formatter.formatMoney(invoice.bookedPrice, invoice.currency);
  return {
    outcome: 'mismatch',
    title: `Freight is ${formatDifference(difference, invoice, formatter)} the booked ${bookedPrice}`,
  };
}

export function describeWaiting(
  invoice: Invoice,
  { stop, waitingRatePerHour, expectedAmount, difference }: WaitingCheck,
  formatter: Formatter,
): Finding[] {
  const subject = `Waiting at ${STOP_LABELS[stop.stopKind].toLowerCase()}`;
  const { timeZone } = invoice.delivery[stop.stopKind];
  const formatAmount = (amount: string): string => formatter.formatMoney(amount, invoice.currency);

  const detailLines = [`On site: ${formatter.formatWindow(stop.arrivedAt, stop.leftAt, timeZone)}`];
  if (stop.countedFrom !== stop.arrivedAt) {
    detailLines.push(`Counted from the window’s start, ${formatter.formatTime(stop.countedFrom, timeZone)}`);
  }
  if (waitingRatePerHour === null) detailLines.push('The booking has no waiting rate');
  else if (stop.billableHours === 0) detailLines.push(describeBillableTime(stop, formatter));
  else detailLines.push(`${describeBillableTime(stop, formatter)} at ${formatAmount(waitingRatePerHour)}/h`);

  const detail = detailLines.join('\n');
  const amountFinding: Finding = difference.eq(0)
    ? { outcome: 'match', title: `${subject} matches the record`, detail }
    : {
        outcome: 'mismatch',
        title: `${subject} is ${formatDifference(difference, invoice, formatter)} the recorded ${formatAmount(expectedAmount)}`,
        detail,
      };
  return [amountFinding, PRESENCE_FINDINGS[stop.presence]];
}

export function describeExtraLine({ currency }: Invoice, line: InvoiceLine, formatter: Formatter): Finding {
  return {
    outcome: 'extra',
    title: `Extra: ${line.label}`,
    detail: `${formatter.formatMoney(calculateLineAmount(line, currency), currency)}, not part of the booking`,
  };
}
