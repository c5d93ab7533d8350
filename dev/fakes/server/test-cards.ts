import type { Card } from '@fleetbook/domain/payments/card';

function createCard(number: string): Card {
  return { number, expiry: `12/${new Date().getFullYear() + 3}`, cvc: '123' };
}

/** The cards that the fake gateway knows. It declines every other number. */
export const TEST_CARDS = {
  accepted: createCard('4242424242424242'),
  /** The charge succeeds, but the gateway's answer is lost. */
  timeout: createCard('4000000000000119'),
  confirmation: createCard('4000002760003184'),
  insufficientFunds: createCard('4000000000009995'),
  declined: createCard('4000000000000002'),
};
