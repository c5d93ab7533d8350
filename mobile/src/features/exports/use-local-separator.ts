import type { CsvSeparator } from '@fleetbook/domain/exports/exports.schemas';

import { useDependencies } from '../../ports/dependencies';
import { getDecimalSeparator } from '../../ui/format/parse-number';

/** Where the decimal separator is a comma, spreadsheets expect semicolons between columns. */
export function useLocalSeparator(): CsvSeparator {
  return getDecimalSeparator(useDependencies().localization.locale) === ',' ? 'semicolon' : 'comma';
}
