import { getNumberFormat } from './intl-cache';

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
/** 8,000 or 1.250.000, and 1,25,000 as written in India. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;
/** 1,250.50 or 1.250,50 */
const GROUPED_DECIMAL_PATTERN = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?!\2)[.,](\d*)$/;
const PLAIN_NUMBER_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
/** A space or apostrophe before a group of three digits. */
const SPACE_GROUP_PATTERN = /(\d)[\s'’](?=\d{3}(?!\d))/g;

export type NumberKind = 'integer' | 'decimal';

export function getDecimalSeparator(locale: string): string {
  return getNumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

/** One separator before three digits is ambiguous in a decimal: 1,500 is 1500 in English and 1.5 in Polish. */
function isGroupedInteger(text: string, kind: NumberKind, locale: string): boolean {
  const separator = GROUPED_INTEGER_PATTERN.exec(text)?.[1];
  if (separator === undefined) {
    return false;
  }
  const isRepeated = text.indexOf(separator) !== text.lastIndexOf(separator);
  return kind === 'integer' || isRepeated || getNumberFormat(locale).format(1_000_000).includes(separator);
}

function splitDigits(text: string, kind: NumberKind, locale: string): [string, string] | null {
  if (isGroupedInteger(text, kind, locale)) {
    return [text, ''];
  }
  const groupedMatch = GROUPED_DECIMAL_PATTERN.exec(text);
  if (groupedMatch) {
    return [groupedMatch[1] ?? '', groupedMatch[3] ?? ''];
  }
  const plainMatch = PLAIN_NUMBER_PATTERN.exec(text);
  return plainMatch && [plainMatch[1] ?? '', plainMatch[2] ?? ''];
}

/** Returns `typedText` as a decimal string such as "1.50", or null when it is not a number. */
export function parseNumber(typedText: string, kind: NumberKind, locale: string): string | null {
  const text = typedText.trim().replace(SPACE_GROUP_PATTERN, '$1');
  const sign = /^[-−]/.test(text) ? '-' : '';
  const digits = splitDigits(text.slice(sign.length), kind, locale);
  // 8,0000 in an integer field is a mistyped group, not the number 8.
  if (digits === null || (kind === 'integer' && digits[1].length > 2)) {
    return null;
  }
  const integerDigits = digits[0].replace(/[.,]/g, '').replace(/^0+/, '') || '0';
  const fractionDigits = digits[1].replace(/^(\d{2}\d*?)0+$/, '$1');
  return sign + integerDigits + (fractionDigits === '' ? '' : `.${fractionDigits}`);
}

function isOneCharacterShorter(text: string, longerText: string): boolean {
  return Array.from(longerText).some(
    (_, index) => longerText.slice(0, index) + longerText.slice(index + 1) === text,
  );
}

/**
 * Removes the group separators of `formattedText` once the user adds or deletes one character in it.
 * Otherwise, deleting a zero of 8,000 would leave 8,00, which reads as 8.
 */
export function ungroupEditedText(editedText: string, formattedText: string, locale: string): string {
  const groupSeparators = getDecimalSeparator(locale) === ',' ? /[.\s]/g : /[,\s]/g;
  const isSingleEdit =
    isOneCharacterShorter(editedText, formattedText) || isOneCharacterShorter(formattedText, editedText);
  const isGrouped = formattedText.search(groupSeparators) !== -1;
  return isSingleEdit && isGrouped ? editedText.replace(groupSeparators, '') : editedText;
}

export function isDecimalString(value: string): boolean {
  return DECIMAL_PATTERN.test(value);
}

/** Converts a NumberField's value for a `z.number()` schema: undefined when empty, NaN when not a number. */
export function toNumber(value: string): number | undefined {
  if (value === '') {
    return undefined;
  }
  return isDecimalString(value) ? Number(value) : Number.NaN;
}
