import type { Payment } from '@fleetbook/domain/payments/payments.schemas';
import { getCheckoutReturnUrl } from '@fleetbook/domain/payments/return-urls';
import type { UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '../../../ports/dependencies';
import { refreshPayment } from '../payments.api';
import { usePaymentMutation } from '../payments.queries';

export type BankConfirmation = UseMutationResult<Payment, Error, Payment>;

/** Opens the bank's page if the payment waits for it, and then asks the server for the outcome. */
export function useBankConfirmation(): BankConfirmation {
  const { links } = useDependencies();
  return usePaymentMutation(async (client, payment: Payment) => {
    if (payment.confirmationUrl !== null) {
      await links.openBrowserSession(payment.confirmationUrl, getCheckoutReturnUrl(payment.invoiceId));
    }
    return refreshPayment(client, payment);
  });
}
