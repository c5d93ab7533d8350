import { expect, test } from 'vitest';

import { formatTemperatureRange } from './temperature-range';

test.each([
  [-25, -18, '−25 to −18\u00a0°C'],
  [0, 4, '0 to +4\u00a0°C'],
  [5, 5, '+5\u00a0°C'],
  [null, null, undefined],
])('formats the range from %s to %s as %s', (minTemperatureC, maxTemperatureC, expected) => {
  expect(formatTemperatureRange({ minTemperatureC, maxTemperatureC })).toBe(expected);
});
