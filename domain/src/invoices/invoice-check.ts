import Big from 'big.js';

import type { Currency } from '../common/money';
import type { StopEvidence, WaitingEvidence } from '../waiting/waiting.schemas';
import { calculateLineAmount, calculateTotals } from './invoice-totals';
import type { Invoice, InvoiceLine } from './invoices.schemas';

type CheckedInvoice = Pick<Invoice, 'lines' | 'bookedPrice' | 'currency'>;

export interface WaitingCheck {
  stop: StopEvidence;
  waitingRatePerHour: string | null;
  /** The recorded billable hours at the booked rate. */
  expectedAmount: string;
  /** How far the stop's waiting lines are above `expectedAmount`. */
  difference: Big;
}

/** The first line that is not waiting time is the freight. */
function splitLines(lines: InvoiceLine[]): { freightLines: InvoiceLine[]; extraLines: InvoiceLine[] } {
  const otherLines = lines.filter((line) => line.waitingStop === undefined);
  return { freightLines: otherLines.slice(0, 1), extraLines: otherLines.slice(1) };
}

function sumLines(lines: InvoiceLine[], currency: Currency): Big {
  return new Big(calculateTotals(lines, '0', currency).subtotal);
}

/** Returns how far the freight line is above the booked price. */
export function calculateFreightDifference({ lines, bookedPrice, currency }: CheckedInvoice): Big {
  return sumLines(splitLines(lines).freightLines, currency).minus(bookedPrice);
}

/** Returns the lines that are neither freight nor waiting time. */
export function getExtraLines({ lines }: CheckedInvoice): InvoiceLine[] {
  return splitLines(lines).extraLines;
}

/** Returns one check for each stop at which the invoice charges waiting time. */
export function checkWaitingLines(
  { lines, currency }: CheckedInvoice,
  { waitingRatePerHour, stops }: WaitingEvidence,
): WaitingCheck[] {
  return stops.flatMap((stop) => {
    const waitingLines = lines.filter((line) => line.waitingStop === stop.stopKind);
    if (waitingLines.length === 0) return [];

    const expectedLine = { qty: stop.billableHours, unitPrice: waitingRatePerHour ?? '0' };
    const expectedAmount = calculateLineAmount(expectedLine, currency);
    return {
      stop,
      waitingRatePerHour,
      expectedAmount,
      difference: sumLines(waitingLines, currency).minus(expectedAmount),
    };
  });
}
