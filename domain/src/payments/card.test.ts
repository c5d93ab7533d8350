import { expect, test } from 'vitest';

import { cardSchema, formatCardNumber, formatExpiry } from './card';

const VALID_CARD = { number: '4242 4242 4242 4242', expiry: '12 / 40', cvc: '123' };

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  ['4242-4242 4', '4242 4242 4'],
  ['4242 ', '4242'],
  ['3782822463100059', '3782 822463 10005'],
])('formats the card number "%s" as "%s"', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each([
  ['4', '04'],
  ['1', '1'],
  ['1/', '01'],
  ['13', '01 / 3'],
  ['1229', '12 / 29'],
  ['12 / ', '12'],
  ['4/2029', '04 / 29'],
])('formats the expiry "%s" as "%s"', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

test('removes the separators from a valid card number', () => {
  expect(cardSchema.parse(VALID_CARD).number).toBe('4242424242424242');
});

test.each([
  [{ number: '' }, 'Enter the card number'],
  [{ number: '4242 4242' }, 'The card number is incomplete'],
  [{ number: '4242 4242 4242 4241' }, 'Check the card number for a typo'],
  [{ expiry: '13 / 40' }, 'Enter the date as MM / YY'],
  [{ expiry: '01 / 20' }, 'Expired, or the wrong year'],
  [{ cvc: '12' }, 'Enter the 3-digit code'],
  [{ number: '378282246310005' }, 'Enter the 4-digit code'],
])('refuses a card with %j', (overrides, expectedMessage) => {
  const { error } = cardSchema.safeParse({ ...VALID_CARD, ...overrides });

  expect(error?.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});
