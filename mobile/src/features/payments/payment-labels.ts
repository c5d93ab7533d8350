import type { FailureReason, Payment } from '@fleetbook/domain/payments/payments.schemas';

import { allowAmountWrap } from '../../ui/format/allow-amount-wrap';

export const FAILURE_WORDING: Record<FailureReason, { title: string; advice: string }> = {
  declined: { title: 'Card declined', advice: 'Try another card, or ask your bank why.' },
  insufficientFunds: { title: 'Not enough funds', advice: 'Try another card, or raise this card’s limit.' },
  expiredCard: { title: 'Card expired', advice: 'Check the expiry date, or try another card.' },
  incorrectNumber: { title: 'Wrong card number', advice: 'Check the number and try again.' },
  incorrectCvc: { title: 'Wrong security code', advice: 'Check the code and try again.' },
  unsupportedCard: { title: 'Card not accepted', advice: 'Try another card, or pay by bank transfer.' },
  amountOutOfRange: { title: 'Amount not payable by card', advice: 'Pay this invoice by bank transfer.' },
  confirmationFailed: { title: 'Not confirmed with the bank', advice: 'Try again, or use another card.' },
  cancelled: { title: 'Payment cancelled', advice: 'You can pay again.' },
  processorError: {
    title: 'Payment not processed',
    advice: 'Try again in a moment, or pay by bank transfer.',
  },
};

export function formatPaymentMethod({ method, cardBrand, cardLastFour }: Payment): string {
  if (method === 'card') return `${cardBrand ?? 'Card'} ••\u00a0${cardLastFour}`;
  return method === 'transfer' ? 'Bank transfer' : 'Transfer reversed';
}

export function formatPayLabel(formattedTotal: string): string {
  return `Pay ${allowAmountWrap(formattedTotal)}`;
}
