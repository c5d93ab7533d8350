// Android also hands a return URL to the router, so each one names the screen that opened the browser.

export const ONBOARDING_RETURN_URL = 'fleetbook://account/card-payments';

export function getCheckoutReturnUrl(invoiceId: string): string {
  return `fleetbook://invoices/${invoiceId}/pay`;
}
