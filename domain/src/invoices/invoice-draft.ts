import Big from 'big.js';

import { createFieldError } from '../common/errors';
import { MAX_NAME_LENGTH } from '../common/limits';
import type { Currency } from '../common/money';
import { calculateTotals, type InvoiceTotals } from './invoice-totals';
import type { DraftFields, InvoiceLine, InvoiceUpdate } from './invoices.schemas';

const PAYMENT_TERM_MS = 14 * 24 * 3_600_000;

/** The largest amount that a SEPA transfer can carry. */
const MAX_TOTAL = '999999999.99';

// prettier-ignore
const EU_COUNTRIES = new Set([
  'AT', 'BE', 'BG', 'CY', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR', 'GR', 'HR', 'HU',
  'IE', 'IT', 'LT', 'LU', 'LV', 'MT', 'NL', 'PL', 'PT', 'RO', 'SE', 'SI', 'SK',
]);

/** Between member states, the customer owes the VAT on freight (Directive 2006/112/EC, art. 44 and 196). */
export function isReverseChargeByDefault(carrierCountry: string, shipperCountry: string): boolean {
  return (
    carrierCountry !== shipperCountry && EU_COUNTRIES.has(carrierCountry) && EU_COUNTRIES.has(shipperCountry)
  );
}

export function createFreightLine(pickupCity: string, dropoffCity: string, price: string): InvoiceLine {
  const route = `Freight ${pickupCity} → ${dropoffCity}`;
  return { label: route.length > MAX_NAME_LENGTH ? 'Freight' : route, qty: 1, unitPrice: price };
}

export function calculateDefaultDueDate(today: string): string {
  return new Date(Date.parse(today) + PAYMENT_TERM_MS).toISOString().slice(0, 10);
}

/** Absent fields keep their values, except that a rate above 0 and reverse charge replace each other. */
export function applyDraftUpdate(
  draft: DraftFields & { currency: Currency },
  update: InvoiceUpdate,
): DraftFields & InvoiceTotals {
  const taxRate = update.taxRate ?? (update.isReverseCharge ? '0' : draft.taxRate);
  const isTaxed = new Big(taxRate).gt(0);
  if (isTaxed && update.isReverseCharge) {
    throw createFieldError('taxRate', 'Use a rate of 0 with reverse charge');
  }

  const lines = update.lines ?? draft.lines;
  const totals = calculateTotals(lines, taxRate, draft.currency);
  if (new Big(totals.total).gt(MAX_TOTAL)) {
    throw createFieldError('lines', 'Keep the total below 1,000,000,000');
  }

  return {
    lines,
    taxRate,
    isReverseCharge: !isTaxed && (update.isReverseCharge ?? draft.isReverseCharge),
    taxNote: update.taxNote === undefined ? draft.taxNote : update.taxNote || null,
    dueDate: update.dueDate ?? draft.dueDate,
    ...totals,
  };
}
