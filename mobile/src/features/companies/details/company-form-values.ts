import type { Address } from '@fleetbook/domain/companies/companies.schemas';

export interface CompanyFormValues {
  type: string;
  displayName: string;
  name: string;
  taxId: string;
  address: Address;
  currency: string;
  timeZone: string;
  iban: string;
}

/** An empty IBAN field means that the company has none. */
export function convertToCompanyInput(values: CompanyFormValues): object {
  return { ...values, iban: values.iban.trim() === '' ? null : values.iban };
}
