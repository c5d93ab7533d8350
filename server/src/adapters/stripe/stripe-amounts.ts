import Big from 'big.js';

/** Of the supported currencies, Stripe counts only JPY in whole units. ISK and HUF count in hundredths. */
function getUnitFactor(currency: string): number {
  return currency.toUpperCase() === 'JPY' ? 1 : 100;
}

export function convertToStripeAmount(amount: string, currency: string): number {
  return new Big(amount).times(getUnitFactor(currency)).toNumber();
}

export function convertFromStripeAmount(amount: number, currency: string): string {
  return new Big(amount).div(getUnitFactor(currency)).toFixed();
}
