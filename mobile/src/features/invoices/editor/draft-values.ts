import type { Currency } from '@fleetbook/domain/common/money';
import {
  calculateLineAmount,
  calculateTotals,
  convertToPercent,
} from '@fleetbook/domain/invoices/invoice-totals';
import { type Invoice, invoiceLineSchema, taxRateSchema } from '@fleetbook/domain/invoices/invoices.schemas';
import Big from 'big.js';

import { isDecimalString, toNumber } from '../../../ui/format/parse-number';

export interface LineValues {
  label: string;
  qty: string;
  unit: string;
  unitPrice: string;
  waitingStop: string;
}

export interface DraftValues {
  lines: LineValues[];
  taxPercent: string;
  isReverseCharge: boolean;
  taxNote: string;
  dueDate: string;
}

export const COUNT_UNIT = 'count';
export const NOT_WAITING = 'none';

const pricedLineSchema = invoiceLineSchema.pick({ qty: true, unitPrice: true });

export function convertToValues({ lines, taxRate, isReverseCharge, taxNote, dueDate }: Invoice): DraftValues {
  return {
    lines: lines.map((line) => ({
      ...line,
      qty: String(line.qty),
      unit: line.unit ?? COUNT_UNIT,
      waitingStop: line.waitingStop ?? NOT_WAITING,
    })),
    // The field is empty under reverse charge, so turning that off asks for a rate.
    taxPercent: isReverseCharge ? '' : convertToPercent(taxRate),
    isReverseCharge,
    taxNote: taxNote ?? '',
    dueDate,
  };
}

function convertLine(line: LineValues): unknown {
  return {
    ...line,
    qty: toNumber(line.qty),
    unitPrice: line.unitPrice || undefined,
    unit: line.unit === COUNT_UNIT ? undefined : line.unit,
    waitingStop: line.unit === 'hour' && line.waitingStop !== NOT_WAITING ? line.waitingStop : undefined,
  };
}

function convertTaxRate({ taxPercent, isReverseCharge }: DraftValues): string | undefined {
  if (isReverseCharge) return '0';
  return isDecimalString(taxPercent) ? new Big(taxPercent).div(100).toFixed() : undefined;
}

export function convertToInput(values: DraftValues): unknown {
  return { ...values, lines: values.lines.map(convertLine), taxRate: convertTaxRate(values) };
}

/** Returns "0" while the quantity or price is not valid. */
export function previewLineAmount(line: LineValues, currency: Currency): string {
  const { data } = pricedLineSchema.safeParse(convertLine(line));
  return data ? calculateLineAmount(data, currency) : '0';
}

/** Returns the invoice with the totals of `values`. A line or rate that is not valid yet counts as 0. */
export function previewInvoice(invoice: Invoice, values: DraftValues): Invoice {
  const lines = values.lines.flatMap((line) => pricedLineSchema.safeParse(convertLine(line)).data ?? []);
  const taxRate = taxRateSchema.safeParse(convertTaxRate(values)).data ?? '0';
  const totals = calculateTotals(lines, taxRate, invoice.currency);
  return { ...invoice, ...totals, taxRate, isReverseCharge: values.isReverseCharge };
}
