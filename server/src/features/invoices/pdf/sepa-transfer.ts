import { isUnpaid } from '@fleetbook/domain/invoices/invoice-states';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';

import { normalizeText } from '../../../pdf/normalize-text';

const MAX_BENEFICIARY_LENGTH = 70;

/** Returns the text of an EPC069-12 QR code, or undefined when the invoice cannot be paid by SEPA transfer. */
export function buildSepaPayload({ state, currency, carrier, total, number }: Invoice): string | undefined {
  if (!isUnpaid(state) || currency !== 'EUR' || carrier.iban === null) return undefined;

  const beneficiary = normalizeText(carrier.name).slice(0, MAX_BENEFICIARY_LENGTH);
  // The empty lines are the BIC, the purpose code and the structured reference.
  return ['BCD', '002', '1', 'SCT', '', beneficiary, carrier.iban, `EUR${total}`, '', '', number].join('\n');
}
