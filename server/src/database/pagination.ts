import { createFieldError } from '@fleetbook/domain/common/errors';
import { idSchema, type Page } from '@fleetbook/domain/common/common.schemas';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { z } from 'zod';

const ID_LENGTH = 36;

/** The position of a row in a list that is ordered by one column and then by id. */
interface SortKey {
  value: string;
  id: string;
}

export function decodeCursor(cursor: string, valueSchema: z.ZodType<string>): SortKey {
  const text = Buffer.from(cursor, 'base64url').toString();
  const id = idSchema.safeParse(text.slice(0, ID_LENGTH));
  const value = valueSchema.safeParse(text.slice(ID_LENGTH));
  if (!id.success || !value.success) {
    throw createFieldError('cursor', 'Use the nextCursor of the previous page');
  }
  return { id: id.data, value: value.data };
}

interface Ordering {
  column: string;
  idColumn: string;
  direction: 'asc' | 'desc';
  valueSchema: z.ZodType<string>;
}

/** A condition for the rows after `cursor`. It is true for every row when there is no cursor. */
export function isAfterCursor(cursor: string | undefined, ordering: Ordering): Expression<SqlBool> {
  if (cursor === undefined) return sql`true`;

  const { value, id } = decodeCursor(cursor, ordering.valueSchema);
  const operator = ordering.direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${sql.ref(ordering.column)}, ${sql.ref(ordering.idColumn)}) ${operator} (${value}, ${id})`;
}

/** Builds a page from `rows`, which the caller selects with `limit + 1` to learn whether more follow. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => SortKey,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };

  const { id, value } = getSortKey(lastItem);
  return { items, nextCursor: Buffer.from(id + value).toString('base64url') };
}
