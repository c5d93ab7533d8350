import { type Page, timestampSchema } from '@fleetbook/domain/common/common.schemas';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import { type DeliveryListQuery, MAX_DELIVERY_COUNT } from '@fleetbook/domain/deliveries/deliveries.schemas';
import {
  type DeliveryGroup,
  type DeliveryStatus,
  deliveryStatusSchema,
  STATUSES_BY_GROUP,
} from '@fleetbook/domain/deliveries/delivery-status';
import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';
import { type DeliveryRow, isVisibleTo } from './deliveries.queries';
import { buildSearchCondition } from './delivery-search.queries';

const ATTENTION_FIRST_GROUPS: (DeliveryGroup | undefined)[] = [
  'active',
  'unfinished',
  'upcoming',
  'onTheRoad',
];
/** Marks a cursor among the deliveries that need attention. A dot is not a base64url character. */
const ATTENTION_CURSOR_PREFIX = 'attention.';

/** An office's open work has two sections, each in its own index: what needs attention, and then the rest. */
export async function readDeliveryRowPage(
  database: Database,
  member: Member,
  query: DeliveryListQuery,
  condition: Expression<SqlBool> = sql`true`,
): Promise<Page<DeliveryRow>> {
  const { group, cursor, limit } = query;
  const filter = sql<SqlBool>`(${condition}) and ${await buildSearchCondition(database, member, query.query)}`;
  if (member.role === 'driver' || query.assignedToMe || !ATTENTION_FIRST_GROUPS.includes(group)) {
    return createPage(await readDeliveryRows(database, member, query, filter), limit, getSortKey);
  }

  const readSection = (isInSection: Expression<SqlBool>, sectionCursor?: string): Promise<DeliveryRow[]> =>
    readDeliveryRows(
      database,
      member,
      { ...query, cursor: sectionCursor },
      sql`${filter} and ${isInSection}`,
    );
  if (cursor !== undefined && !cursor.startsWith(ATTENTION_CURSOR_PREFIX)) {
    return createPage(await readSection(sql`not needs_attention`, cursor), limit, getSortKey);
  }

  const sections = await Promise.all([
    readSection(sql`needs_attention`, cursor?.slice(ATTENTION_CURSOR_PREFIX.length)),
    readSection(sql`not needs_attention`),
  ]);
  const { items, nextCursor } = createPage(sections.flat(), limit, getSortKey);
  const prefix = items.at(-1)?.needsAttention ? ATTENTION_CURSOR_PREFIX : '';
  return { items, nextCursor: nextCursor && prefix + nextCursor };
}

function getSortKey(row: DeliveryRow): { value: string; id: string } {
  return { value: row.pickupStart, id: row.id };
}

/** Returns up to `limit + 1` rows. Open work is listed by earliest pickup, and history by latest. */
function readDeliveryRows(
  database: Database,
  member: Member,
  query: DeliveryListQuery,
  condition: Expression<SqlBool>,
): Promise<DeliveryRow[]> {
  const { group, cursor, limit } = query;
  const statuses = group === undefined ? deliveryStatusSchema.options : STATUSES_BY_GROUP[group];
  const direction = group === undefined || group === 'delivered' || group === 'cancelled' ? 'desc' : 'asc';
  const ordering = {
    column: 'pickupStart',
    idColumn: 'id',
    direction,
    valueSchema: timestampSchema,
  } as const;

  const matchingRows = database
    .selectFrom('deliveries')
    .selectAll()
    .where(isVisibleTo(member))
    .where(query.assignedToMe ? sql<SqlBool>`driver_id = ${member.driverId}` : sql<SqlBool>`true`)
    .where(condition)
    .where(isAfterCursor(cursor, ordering))
    .orderBy('pickupStart', direction)
    .orderBy('id', direction)
    .limit(limit + 1);

  // A search in each of the statuses would repeat the scan of the text index.
  if (query.query && group === undefined) return matchingRows.execute();

  // One ordered index scan per status: with `status = any(...)`, PostgreSQL would sort every matching row.
  const pageOfOneStatus = matchingRows.where('status', '=', sql<DeliveryStatus>`listed_status`);
  return database
    .selectFrom(sql`unnest(${statuses}::delivery_status[])`.as('listedStatus'))
    .crossJoinLateral(pageOfOneStatus.as('page'))
    .selectAll('page')
    .orderBy('page.pickupStart', direction)
    .orderBy('page.id', direction)
    .limit(limit + 1)
    .execute();
}

export async function countDeliveriesByStatus(
  database: Database,
  member: Member,
): Promise<{ status: DeliveryStatus; count: number }[]> {
  const { rows } = await sql<{ status: DeliveryStatus; count: number }>`
    select counted_status as status, (
      select count(*)::int from (
        select from deliveries where ${isVisibleTo(member)} and status = counted_status limit ${MAX_DELIVERY_COUNT}
      ) as capped
    ) as count
    from unnest(enum_range(null::delivery_status)) as counted_status
  `.execute(database);
  return rows;
}
