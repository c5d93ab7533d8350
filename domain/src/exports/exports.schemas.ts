import { z } from 'zod';

import { dateSchema } from '../common/common.schemas';

/** With `semicolon`, numbers have a decimal comma, as spreadsheets expect in most of Europe. */
const csvSeparatorSchema = z.enum(['comma', 'semicolon']);
export type CsvSeparator = z.infer<typeof csvSeparatorSchema>;

export const csvQuerySchema = z.object({ separator: csvSeparatorSchema.default('comma') });

/** Both dates are included. */
export const exportQuerySchema = csvQuerySchema
  .extend({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Choose a date on or after the first day' });
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export type ExportResource = 'deliveries' | 'invoices';

export const TEMPLATE_FILE_NAME = 'deliveries-template.csv';

export function getExportFileName(resource: ExportResource, { from, to }: ExportQuery): string {
  return `${resource}-${from}-to-${to}.csv`;
}
