import { z } from 'zod';

import { DEFAULT_PAGE_SIZE, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PAGE_SIZE } from './limits';

// The messages of input schemas appear under form fields, so they are in the user's words.

/** PostgreSQL cannot store NUL or an unpaired surrogate in `text` or `jsonb`. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

function createTextSchema(maxLength: number, typeMessage?: string): z.ZodString {
  return z
    .string(typeMessage)
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable characters');
}

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export function createRequiredTextSchema(emptyMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH, emptyMessage).min(1, emptyMessage);
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

const YEAR_RANGE_MESSAGE = 'Choose a date between 2000 and 2099';

export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time' })
  .regex(/^20/, YEAR_RANGE_MESSAGE)
  // PostgreSQL rejects a UTC offset of 16 hours or more.
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, 'Use a valid UTC offset');

export const dateSchema = z.iso.date('Choose a date').regex(/^20/, YEAR_RANGE_MESSAGE);

export const latitudeSchema = z.number('Choose a place from the list').min(-90).max(90);
export const longitudeSchema = z.number('Choose a place from the list').min(-180).max(180);

export const countryCodeSchema = z
  .string('Choose a country')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Choose a country');

export const phoneSchema = z
  .string('Enter a phone number')
  .trim()
  .regex(
    /^(?=(?:\D*\d){5})\+?[\d\s()./-]{5,30}$/,
    'Enter a phone number, such as +48\u00a0601\u00a0234\u00a0567',
  );

export function createPageLimitSchema(
  maxSize: number,
  defaultSize = maxSize,
): z.ZodDefault<z.ZodCoercedNumber<number>> {
  return z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(maxSize, `A page holds at most ${maxSize} items`)
    .default(defaultSize);
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: createPageLimitSchema(MAX_PAGE_SIZE, DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The response of a write that has no resource to return. */
export const emptyResponseSchema = z.object({});
