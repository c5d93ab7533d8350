import Big from 'big.js';
import { z } from 'zod';

import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  shortTextSchema,
} from '../common/common.schemas';
import { amountSchema, currencySchema } from '../common/money';
import { stopKindSchema, stopSchema } from '../deliveries/stops.schemas';
import { proofSchema } from '../tracking/tracking.schemas';

export const MAX_INVOICE_LINE_COUNT = 100;

const invoiceStateSchema = z.enum(['draft', 'issued', 'paid', 'overdue', 'void']);
export type InvoiceState = z.infer<typeof invoiceStateSchema>;

export const invoiceLineSchema = z.object({
  label: createRequiredTextSchema('Describe the line'),
  qty: z
    .number('Enter a quantity')
    .positive('Enter a quantity above 0')
    .max(1_000_000, 'Enter at most 1,000,000')
    .refine((qty) => new Big(qty).round(3).eq(qty), 'Use at most 3 decimals'),
  /** Absent for a plain count. */
  unit: z.enum(['hour', 'km']).optional(),
  unitPrice: amountSchema,
  /** Marks waiting time, which the invoice check compares with the record of this stop. */
  waitingStop: stopKindSchema.optional(),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

/** A fraction: "0.23" is 23%. */
export const taxRateSchema = z
  .string('Enter a rate, or 0')
  .regex(/^0(\.\d{1,5})?$/, 'Enter a rate below 100%, with at most 3 decimals');

/** The fields of a draft that its carrier can edit. */
export const draftFieldsSchema = z.object({
  lines: z
    .array(invoiceLineSchema)
    .min(1, 'Add at least one line')
    .max(MAX_INVOICE_LINE_COUNT, `An invoice holds at most ${MAX_INVOICE_LINE_COUNT} lines`),
  taxRate: taxRateSchema,
  isReverseCharge: z.boolean(),
  /** The ground for an exemption, or the VAT amount in the national currency. */
  taxNote: shortTextSchema.nullable(),
  dueDate: dateSchema,
});
export type DraftFields = z.infer<typeof draftFieldsSchema>;

export const invoiceInputSchema = z.object({ id: idSchema.optional(), bookingId: idSchema });
export type InvoiceInput = z.infer<typeof invoiceInputSchema>;

export const invoiceUpdateSchema = draftFieldsSchema.partial();
export type InvoiceUpdate = z.infer<typeof invoiceUpdateSchema>;

/** A draft shows the company's current details. Send freezes them. */
const partySchema = z.object({
  name: z.string(),
  taxId: z.string(),
  address: z.object({ street: z.string(), postalCode: z.string(), city: z.string(), country: z.string() }),
});
export type InvoiceParty = z.infer<typeof partySchema>;

const invoiceStopSchema = stopSchema.pick({ address: true, city: true, country: true, timeZone: true });

export const invoiceSchema = z.object({
  id: z.string(),
  /** Null until Send, as is `issueDate`. It is also the reference of a bank transfer. */
  number: z.string().nullable(),
  bookingId: z.string(),
  carrierId: z.string(),
  shipperId: z.string(),
  carrier: partySchema.extend({ iban: z.string().nullable(), timeZone: z.string() }),
  shipper: partySchema,
  delivery: z.object({
    id: z.string(),
    reference: z.string(),
    orderNumber: z.string().nullable(),
    pickup: invoiceStopSchema,
    dropoff: invoiceStopSchema,
    cargo: z.string(),
    weightKg: z.number(),
    pallets: z.number(),
    distanceKm: z.number(),
    proof: proofSchema.nullable(),
  }),
  bookedPrice: z.string(),
  ...draftFieldsSchema.shape,
  subtotal: z.string(),
  tax: z.string(),
  total: z.string(),
  currency: currencySchema,
  state: invoiceStateSchema,
  issueDate: z.string().nullable(),
  /** The date of delivery at the drop-off. */
  supplyDate: z.string(),
  /** When the draft was created, and from Send on, when it was sent. Lists are ordered by it. */
  listedAt: z.string(),
  paidAt: z.string().nullable(),
  /** Identifies the payment that settled the invoice. */
  paymentRef: z.string().nullable(),
  hasPendingPayment: z.boolean(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const invoiceListQuerySchema = pageQuerySchema.extend({
  state: invoiceStateSchema.optional(),
  bookingId: idSchema.optional(),
});
export type InvoiceListQuery = z.infer<typeof invoiceListQuerySchema>;

export const invoiceSummarySchema = z.object({
  /** One entry per currency with an unpaid invoice. `outstanding` includes `overdue`. */
  balances: z.array(z.object({ currency: currencySchema, outstanding: z.string(), overdue: z.string() })),
  draftCount: z.number(),
  issuedCount: z.number(),
  overdueCount: z.number(),
  uninvoicedJobCount: z.number(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;
