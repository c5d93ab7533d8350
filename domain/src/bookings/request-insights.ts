import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** The number of a shipper's latest paid invoices that are measured. The overdue count also stops here. */
export const PAYMENT_SAMPLE_SIZE = 20;
const MIN_PAID_INVOICE_COUNT = 3;

const paymentRecordSchema = z.object({
  paidCount: z.number(),
  /** The invoices of `paidCount` that were paid by their due date. */
  onTimeCount: z.number(),
  /** From issue to payment. Null while too few invoices are paid. */
  averageDayCount: z.number().nullable(),
  overdueCount: z.number(),
});
export type PaymentRecord = z.infer<typeof paymentRecordSchema>;

/** What helps a carrier answer a request. */
export const requestInsightsSchema = z.object({
  /** Null unless the request is a return load. */
  emptyKmSaved: z.number().nullable(),
  paymentRecord: paymentRecordSchema,
});
export type RequestInsights = z.infer<typeof requestInsightsSchema>;

/** Calendar dates in the issuing carrier's time zone. */
export interface PaidInvoiceDates {
  issueDate: string;
  dueDate: string;
  paidDate: string;
}

export function calculatePaymentRecord(
  paidInvoices: PaidInvoiceDates[],
  overdueCount: number,
): PaymentRecord {
  const paidCount = paidInvoices.length;
  const totalDayCount = paidInvoices
    .map(({ issueDate, paidDate }) => differenceInCalendarDays(parseISO(paidDate), parseISO(issueDate)))
    .reduce((sum, dayCount) => sum + Math.max(0, dayCount), 0);
  return {
    paidCount,
    onTimeCount: paidInvoices.filter(({ dueDate, paidDate }) => paidDate <= dueDate).length,
    averageDayCount: paidCount < MIN_PAID_INVOICE_COUNT ? null : Math.round(totalDayCount / paidCount),
    overdueCount,
  };
}
