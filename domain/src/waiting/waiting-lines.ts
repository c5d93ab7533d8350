import type { InvoiceLine } from '../invoices/invoices.schemas';
import type { StopVisit } from './waiting.schemas';

const WAITING_LABELS = { pickup: 'Waiting time at pickup', dropoff: 'Waiting time at drop-off' };

/** Returns one invoice line for each visit with billable waiting. */
export function createWaitingLines(visits: StopVisit[], waitingRatePerHour: string | null): InvoiceLine[] {
  if (waitingRatePerHour === null) return [];
  return visits
    .filter(({ billableHours }) => billableHours > 0)
    .map(({ stopKind, billableHours }) => ({
      label: WAITING_LABELS[stopKind],
      qty: billableHours,
      unit: 'hour',
      unitPrice: waitingRatePerHour,
      waitingStop: stopKind,
    }));
}
