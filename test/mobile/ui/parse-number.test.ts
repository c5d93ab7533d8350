import { parseNumber, toNumber, ungroupEditedText } from '@fleetbook/mobile/src/ui/format/parse-number';

test.each(['8000', '8 000', '8\u00a0000', '8,000', '8.000', "8'000", ' 8000 '])(
  'reads %j as 8000 in an integer field',
  (text) => {
    expect(parseNumber(text, 'integer', 'en-GB')).toBe('8000');
  },
);

test.each([
  ['1,50', '1.50'],
  ['1.50', '1.50'],
  [',5', '0.5'],
  ['12,', '12'],
  ['0,125', '0.125'],
  ['007', '7'],
  ['-4,5', '-4.5'],
  ['1,250.50', '1250.50'],
  ['1.250,50', '1250.50'],
  ['1 250,50', '1250.50'],
  ['1.250.000', '1250000'],
])('reads the unambiguous decimal %j as %s', (text, expected) => {
  expect(parseNumber(text, 'decimal', 'en-GB')).toBe(expected);
});

test.each([
  ['en-GB', '1,500', '1500'],
  ['en-GB', '1.500', '1.50'],
  ['de-DE', '1,500', '1.50'],
  ['de-DE', '1.500', '1500'],
  ['pl-PL', '1,500', '1.50'],
  ['pl-PL', '1.500', '1.50'],
])('follows %s for the ambiguous decimal %j', (locale, text, expected) => {
  expect(parseNumber(text, 'decimal', locale)).toBe(expected);
});

test.each(['', ',', 'abc', '1e5', '8 t', '1,2,3', '1..5', '1 5'])('refuses %j', (text) => {
  expect(parseNumber(text, 'decimal', 'en-GB')).toBeNull();
});

test('refuses a mistyped group in an integer field', () => {
  expect(parseNumber('8,0000', 'integer', 'en-GB')).toBeNull();
});

test('keeps a fraction in an integer field for the schema to refuse', () => {
  expect(parseNumber('8,5', 'integer', 'en-GB')).toBe('8.5');
});

test.each([
  ['en-GB', '8,000', '8,00', '800'],
  ['en-GB', '8,000', '8,0000', '80000'],
  ['de-DE', '1.104,60', '1.14,60', '114,60'],
])('ungroups the %s number %j when it is edited to %j', (locale, formattedText, editedText, expected) => {
  expect(ungroupEditedText(editedText, formattedText, locale)).toBe(expected);
});

test.each([
  ['8,000', '1,50'],
  ['1', '1,'],
])('keeps a comma that the user typed when %j becomes %j', (formattedText, editedText) => {
  expect(ungroupEditedText(editedText, formattedText, 'en-GB')).toBe(editedText);
});

test.each([
  ['8000', 8000],
  ['', undefined],
  ['1e5', Number.NaN],
])('converts the field value %j to %s', (value, expected) => {
  expect(toNumber(value)).toBe(expected);
});
