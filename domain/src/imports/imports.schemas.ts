import { z } from 'zod';

import { pageQuerySchema, shortTextSchema } from '../common/common.schemas';
import { deliverySchema } from '../deliveries/deliveries.schemas';

export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_BYTES = 5_000_000;

export const importUploadQuerySchema = z.object({ fileName: shortTextSchema.min(1).default('Spreadsheet') });

/** An ambiguity that the file does not settle. One answer applies to every row that has it. */
const importQuestionSchema = z.object({
  id: z.string(),
  title: z.string(),
  options: z.array(z.object({ value: z.string(), label: z.string() })),
  answer: z.string().nullable(),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

export const importAnswerSchema = z.object({ questionId: shortTextSchema, answer: shortTextSchema });
export type ImportAnswer = z.infer<typeof importAnswerSchema>;

/** A `duplicate` is a row that an earlier import has already made a delivery of. */
const importRowStateSchema = z.enum(['unchecked', 'ready', 'duplicate', 'problem']);
export type ImportRowState = z.infer<typeof importRowStateSchema>;

export const importSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  rowCount: z.number(),
  rowCountByState: z.record(importRowStateSchema, z.number()),
  /** Open questions first. */
  questions: z.array(importQuestionSchema),
  ignoredColumns: z.array(z.string()),
  /** Further sheets that also hold deliveries. */
  ignoredSheets: z.array(z.string()),
  /** The number of drafts that confirming created. Null until then. */
  createdCount: z.number().nullable(),
});
export type Import = z.infer<typeof importSchema>;

export const ENCODING_QUESTION_ID = 'encoding';

/** An open question holds back only the rows that raised it, except this one, which concerns every text. */
export function isEncodingUnconfirmed({ questions }: Import): boolean {
  return questions.some(({ id, answer }) => id === ENCODING_QUESTION_ID && answer === null);
}

const importProblemSchema = z.object({
  /** The column's header as the file spells it. Null for a problem of the whole row. */
  header: z.string().nullable(),
  columnLetter: z.string().nullable(),
  value: z.string(),
  message: z.string(),
  /** An answer to a question resolves it, without a change to the file. */
  isQuestion: z.boolean(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const importRowSchema = z.object({
  /** As a spreadsheet numbers it, counting the header and empty rows. */
  rowNumber: z.number(),
  state: importRowStateSchema,
  /** The order number and the towns as the file spells them. */
  summary: z.string(),
  delivery: deliverySchema
    .pick({
      orderNumber: true,
      pickup: true,
      dropoff: true,
      cargo: true,
      weightKg: true,
      pallets: true,
      truckType: true,
      minTemperatureC: true,
      maxTemperatureC: true,
    })
    .nullable(),
  problems: z.array(importProblemSchema),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export const importRowListQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'Use the nextCursor of the previous page')
    .optional(),
  state: importRowStateSchema.optional(),
});
export type ImportRowListQuery = z.infer<typeof importRowListQuerySchema>;
