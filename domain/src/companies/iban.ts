import { electronicFormatIBAN, friendlyFormatIBAN, isValidIBAN } from 'ibantools';
import { z } from 'zod';

export const ibanSchema = z
  .string()
  .max(64)
  .overwrite((text) => electronicFormatIBAN(text.replace(/\s/g, '')) ?? '')
  .refine((iban) => isValidIBAN(iban), 'Check the IBAN: it is not a valid account number');

/** Groups the characters in fours, as banks print them. */
export function formatIban(iban: string): string {
  return friendlyFormatIBAN(iban) ?? iban;
}
