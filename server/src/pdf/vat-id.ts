import type { InvoiceParty } from '@fleetbook/domain/invoices/invoices.schemas';
import jsvat from 'jsvat-next';

/** Returns the tax ID with its country prefix, or undefined when it is not a VAT ID of the party's country. */
export function findVatId({ taxId, address }: InvoiceParty): string | undefined {
  const countries = jsvat.countries.filter(({ codes }) => codes[0] === address.country);
  const prefix = address.country === 'GR' ? 'EL' : address.country;
  const candidate = taxId.toUpperCase().startsWith(prefix) ? taxId : prefix + taxId;
  const { isValid, value } = jsvat.checkVAT(candidate, countries);
  return isValid ? value : undefined;
}
