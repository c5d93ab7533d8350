/** Replaces the no-break space after a currency code, so that a long amount in large text can wrap. */
export function allowAmountWrap(formattedAmount: string): string {
  return formattedAmount.replace(/([A-Z])\u00a0/, '$1 ');
}
