import Big from 'big.js';

import { type Currency, roundMoney } from '../common/money';
import type { InvoiceLine } from './invoices.schemas';

type PricedLine = Pick<InvoiceLine, 'qty' | 'unitPrice'>;

export interface InvoiceTotals {
  subtotal: string;
  tax: string;
  total: string;
}

export function calculateLineAmount({ qty, unitPrice }: PricedLine, currency: Currency): string {
  return roundMoney(new Big(unitPrice).times(qty), currency);
}

/** Rounds each line, then the tax on their sum, as EN 16931 requires, so the printed amounts add up. */
export function calculateTotals(lines: PricedLine[], taxRate: string, currency: Currency): InvoiceTotals {
  const subtotal = lines.reduce((sum, line) => sum.plus(calculateLineAmount(line, currency)), new Big(0));
  const tax = roundMoney(subtotal.times(taxRate), currency);
  return { subtotal: roundMoney(subtotal, currency), tax, total: roundMoney(subtotal.plus(tax), currency) };
}

/** Converts the fraction "0.055" to "5.5". */
export function convertToPercent(taxRate: string): string {
  return new Big(taxRate).times(100).toFixed();
}
