import { expect, test } from 'vitest';

import { readNumber, readWeight } from './cell-numbers';

test.each([
  ['8000', { point: 8000, comma: 8000 }],
  ['8\u00a0000', { point: 8000, comma: 8000 }],
  ['950,5', { comma: 950.5 }],
  ['1.234,5', { comma: 1234.5 }],
  ['1,234.5', { point: 1234.5 }],
  ['0.125', { point: 0.125 }],
  ['1.234', { point: 1.234, comma: 1234 }],
  ['8,000', { point: 8000, comma: 8 }],
  ['12-14', {}],
])('lists the valid readings of %s', (text, expected) => {
  expect(readNumber(text)).toEqual(expected);
});

test.each([
  ['950.5 kg', { point: 950.5 }],
  ['8,05t', { comma: 8050 }],
  ['500 lb', {}],
])('reads the weight %s in kilograms', (text, expected) => {
  expect(readWeight(text)).toEqual(expected);
});
